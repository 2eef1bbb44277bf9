import {listInactiveTrustedFindings, updateFindings} from '@porchlight/core/apps/findings';
import type {InstalledApp} from '@porchlight/core/apps/installedApp';
import {coalesceTask, createSerialQueue} from '@porchlight/core/serialQueue';
import {createStore} from 'zustand';
import {logFailure} from '../../services/log';
import {memoizeByObject} from '../../services/memoize';
import type {Session} from '../../services/session';
import type {ReadonlyStore} from '../../services/store';
import {getScanResult, listFindings, syncAlerts} from './findingStore';
import {getThreatList, updateThreatList} from './threatList';

const BATCH_SIZE = 40;

export interface AppScanner {
  /** The share of the apps that the current scan has read, from 0 to 1. */
  progress: ReadonlyStore<number>;
  /** The outcome of the last scan in this process. The full app list is never stored. */
  lastScan: ReadonlyStore<{hasFailed: boolean; apps: InstalledApp[]}>;
  /** Rejects when the scan fails, which keeps the previous findings. */
  scan: () => Promise<void>;
}

export const getAppScanner = memoizeByObject((session: Session): AppScanner => {
  const {appInventory, crypto, getNowMs} = session.services;
  const progress = createStore(() => 0);
  const lastScan = createStore(() => ({hasFailed: false, apps: [] as InstalledApp[]}));

  async function readApps(): Promise<InstalledApp[]> {
    const packageNames = await appInventory.listPackageNames();
    const apps: InstalledApp[] = [];
    for (let index = 0; index < packageNames.length; index += BATCH_SIZE) {
      apps.push(...(await appInventory.readApps(packageNames.slice(index, index + BATCH_SIZE))));
      progress.setState(apps.length / packageNames.length, true);
    }
    // Every phone has apps, so an empty list means that Android withheld it.
    if (apps.length === 0) {
      throw new Error('The list of installed apps is empty');
    }
    return apps;
  }

  const scanApps = coalesceTask(createSerialQueue(), async () => {
    try {
      const apps = await readApps();
      const nowMs = getNowMs();
      const previousFindings = [
        ...listFindings(session),
        ...(getScanResult(session).getState()?.inactive_findings ?? []),
      ];
      const findings = updateFindings(previousFindings, apps, {
        deviceId: session.device.id,
        nowMs,
        createId: () => crypto.randomUUID(),
        threatList: getThreatList(session).getState().list,
      });
      await getScanResult(session).write({
        findings,
        inactive_findings: listInactiveTrustedFindings(previousFindings, findings, apps),
        app_count: apps.length,
        scanned_at: nowMs,
      });
      lastScan.setState({hasFailed: false, apps});
    } catch (error) {
      lastScan.setState({hasFailed: true});
      throw error;
    } finally {
      progress.setState(0, true);
    }
    await syncAlerts(session);
  });

  const rescanIfListChanged = coalesceTask(createSerialQueue(), async () => {
    const hasChanged = await updateThreatList(session).catch((error: unknown) =>
      logFailure('app_threat_list_update_failed', error),
    );
    if (hasChanged) {
      await scanApps();
    }
  });

  return {
    progress,
    lastScan,
    // The scan does not wait for the network: a remote-control app must be reported at once.
    async scan() {
      await Promise.all([scanApps(), rescanIfListChanged()]);
    },
  };
});
