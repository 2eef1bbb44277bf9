import {addOverride, coversHost, OVERRIDE_DURATION_MS} from '@porchlight/core/dns/overrides';
import type {BlockEvent} from '@porchlight/core/schemas/blockEvent';
import type {DomainOverride} from '@porchlight/core/schemas/tunnelConfig';
import type {Session} from '../../services/session';
import {getTunnelManager} from '../../services/tunnel/tunnelManager';
import {recordBlockEvents} from './blockEvents';

/** Lets the site of `event` open, for OVERRIDE_DURATION_MS or permanently, and logs the override. */
export async function overrideBlock(
  session: Session,
  event: BlockEvent,
  {isPermanent}: {isPermanent: boolean},
): Promise<void> {
  const {getNowMs, crypto} = session.services;
  const manager = getTunnelManager(session);
  const nowMs = getNowMs();
  const override = {
    domain: event.domain,
    expires_at: isPermanent ? null : nowMs + OVERRIDE_DURATION_MS,
  };
  await recordBlockEvents(session, [
    {...event, id: crypto.randomUUID(), action: 'overridden', at: nowMs},
  ]);
  const overrides = addOverride(manager.getState().intent.overrides, override, nowMs);
  await manager.dispatch({type: 'overrides_changed', overrides});
}

/** Removes every override that lets `domain` open, including one for its parent or `www` name. */
export function removeOverrides(session: Session, domain: string): Promise<void> {
  const manager = getTunnelManager(session);
  const overrides = manager.getState().intent.overrides.filter(other => !coversHost(other, domain));
  return manager.dispatch({type: 'overrides_changed', overrides});
}

export function listActiveOverrides(
  overrides: readonly DomainOverride[],
  nowMs: number,
): DomainOverride[] {
  return overrides.filter(({expires_at: expiresAt}) => expiresAt === null || nowMs < expiresAt);
}

/** "Always allow" waives only the on-device signals, so it does not cover a listed site. */
export function findOverride(
  overrides: readonly DomainOverride[],
  event: BlockEvent,
  nowMs: number,
): DomainOverride | undefined {
  return listActiveOverrides(overrides, nowMs).find(
    override =>
      coversHost(override, event.domain) &&
      (override.expires_at !== null || event.origin === 'signals'),
  );
}
