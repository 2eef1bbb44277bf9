import type {Alert, AlertSource} from '@porchlight/core/schemas/alert';
import type {DevicePlatform} from '@porchlight/core/schemas/device';
import type {ComponentType} from 'react';
import type {IconName} from '../shared/components/Icon';
import type {RouteName, RouteTarget, ScreenDefinition} from '../shared/navigation/routes';
import type {Tone} from '../shared/theme/palette';
import type {ActionHandler} from './actionQueue';
import type {Session} from './session';
import type {ReadonlyStore} from './store';

/** A reason why Home does not say Protected, with the one action that addresses it. */
export interface Concern {
  level: 'attention' | 'at_risk';
  reason: string;
  actionLabel: string;
  route: RouteTarget;
}

export interface ProtectionSummary {
  isOn: boolean;
  /** The state on the tile, such as "On" or "1 leak to fix". */
  label: string;
  tone: Tone;
  concerns: Concern[];
  /** The sentence under "Protected". */
  highlight?: string;
}

/** A tile on Home, and its part in the overall status. */
export interface ProtectionModule {
  title: string;
  icon: IconName;
  route: RouteTarget;
  /** The stores that `getSummary` reads. It runs again when one of them changes, and each minute. */
  getStores(session: Session): ReadonlyStore<unknown>[];
  /** Null while the state is still loading. */
  getSummary(session: Session): ProtectionSummary | null;
}

export interface AlertPresentation {
  source: AlertSource;
  label: string;
  icon: IconName;
  /** The screen of the alert's item, or null when the item is gone or on another phone. */
  findRoute(session: Session, alert: Alert): RouteTarget | null | Promise<RouteTarget | null>;
  /** The text under the title in a banner or notification, or null for the general one. */
  findMessage?(session: Session, alert: Alert): string | null;
}

export interface TabDefinition {
  /** One of the feature's screens. */
  route: RouteName;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  getBadgeCount?(session: Session): ReadonlyStore<number>;
}

/** What a feature adds to the app. src/navigation/features.ts lists all of them. */
export interface Feature {
  /** Limits the feature to one platform. */
  platform?: DevicePlatform;
  screens?: ScreenDefinition[];
  signedOutScreens?: ScreenDefinition[];
  tab?: TabDefinition;
  protection?: ProtectionModule;
  alerts?: AlertPresentation;
  /** Components shown in other features' screens. */
  slots?: Partial<Record<SlotName, ComponentType>>;
  /** Handlers of the feature's own kinds of queued action. */
  actions?: ActionHandler[];
  /** Runs once when the user interface shows a session. Use `session.addCleanup` to stop. */
  start?(session: Session): void;
  /** Runs in the background task, about every 15 minutes, possibly without a user interface. */
  runBackgroundTask?(session: Session): Promise<void>;
  /** Removes what the feature keeps outside `session.storage`, after the session has ended. */
  clearUserData?(session: Session): Promise<void>;
}

export type SlotName = 'welcomeAction' | 'homeHeader' | 'homeCard' | 'homeFooter';
