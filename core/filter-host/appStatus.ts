import {z} from 'zod';
import type {TunnelConfig} from '../schemas/tunnelConfig';
import {
  tunnelStopCauseSchema,
  type SafeModeStatus,
  type TunnelStatus,
  type TunnelStopCause,
  type VpnStatus,
} from '../schemas/tunnelStatus';
import type {TunnelState} from './tunnelFiles';
import {getVpnFailure} from './tunnelMode';

/** What native code knows without the bundle. */
export const systemStateSchema = z.object({
  /** What was last asked of the tunnel, or why it stopped. */
  runState: z.enum(['stopped', 'running', ...tunnelStopCauseSchema.options]),
  process: z.enum(['stopped', 'starting', 'running']),
});
export type SystemState = z.infer<typeof systemStateSchema>;

export interface StatusSources {
  config: TunnelConfig | null;
  state: TunnelState;
  system: SystemState;
  listBuiltAt: number | null;
}

function getStopCause({runState}: SystemState): TunnelStopCause | null {
  if (runState === 'stopped') return null;
  return runState === 'running' ? 'system_error' : runState;
}

function deriveSafeModeStatus({config, state, system}: StatusSources): SafeModeStatus {
  if (!config?.safe_mode_on) return {state: 'off', cause: null};
  if (system.process === 'stopped') return {state: 'off', cause: getStopCause(system)};
  const isReported = system.process === 'running' && state.safe_mode.state !== 'off';
  return isReported ? state.safe_mode : {state: 'starting'};
}

function deriveVpnStatus({config, state, system}: StatusSources): VpnStatus {
  if (!config?.vpn) return {state: 'off', cause: null};
  const failure = getVpnFailure(config.vpn, state);
  if (failure !== null) return {state: 'off', cause: failure};
  if (system.process === 'stopped') return {state: 'off', cause: getStopCause(system)};
  const isSameSession = state.vpn_session?.requested_at === config.vpn.requested_at;
  // A pause holds while iOS restarts the extension; any other report is from the last process.
  const isCurrent = system.process === 'running' || state.vpn.state === 'paused';
  return isSameSession && isCurrent && state.vpn.state !== 'off'
    ? state.vpn
    : {state: 'connecting'};
}

/** The state file outlives the tunnel's process, so it is valid only while that process runs. */
export function deriveTunnelStatus(sources: StatusSources): TunnelStatus {
  const {state, system, listBuiltAt} = sources;
  const isRunning = system.process === 'running';
  return {
    safe_mode: deriveSafeModeStatus(sources),
    vpn: deriveVpnStatus(sources),
    is_lockdown_enabled: isRunning && state.is_lockdown_enabled,
    list_built_at: (isRunning ? state.gateway_list_built_at : null) ?? listBuiltAt,
    unchecked_count: state.unchecked_count,
  };
}
