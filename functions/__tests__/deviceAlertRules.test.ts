import {readFileSync} from 'node:fs';
import path from 'node:path';
import {DEVICE_ALERTS} from '@porchlight/core/schemas/alert';

it('lists the same device alerts in firestore.rules as in DEVICE_ALERTS', () => {
  const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');

  const rows = [...rules.matchAll(/\['(\w+)', '(info|warn|critical)', '(.+)'\]/g)];

  expect(rows.map(([, source, severity, title]) => ({source, severity, title}))).toEqual(
    Object.values(DEVICE_ALERTS),
  );
});
