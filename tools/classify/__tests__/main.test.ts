import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

function runClassify(kind: string, input: string) {
  const args = ['--import', 'tsx', join(__dirname, '../main.ts'), kind];
  return spawnSync(process.execPath, args, {input, encoding: 'utf8'});
}

it('prints one verdict per link of a file with a byte order mark and CRLF', () => {
  const {stdout} = runClassify(
    'links',
    '\ufeff{"url": "https://www.usps.com/"}\r\n\r\n{"url": "hxxps://bit[.]ly/abc"}\r\n{"url": "two words"}',
  );

  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    {risk: 'none', reasons: []},
    {risk: 'low', reasons: ['shortener']},
    {risk: 'none', reasons: ['not_a_link']},
  ]);
});

it('stops at an invalid line and names it', () => {
  const {stdout, stderr, status} = runClassify(
    'hosts',
    '{"host": "HSBC-verify.test"}\n{"url": "a"}\n',
  );

  expect(JSON.parse(stdout)).toEqual({risk: 'high', reasons: ['fake_bank']});
  expect(stderr).toContain('Input line 2');
  expect(status).toBe(1);
});
