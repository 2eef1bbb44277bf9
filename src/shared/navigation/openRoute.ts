import {createStore} from 'zustand';
import type {RouteTarget} from './routes';

/** Holds a request until the signed-in navigator is mounted and takes it. */
export const requestedRouteStore = createStore<RouteTarget | null>(() => null);

/** Opens any tab or screen from anywhere, also from outside React. */
export function openRoute(target: RouteTarget): void {
  requestedRouteStore.setState({...target}, true);
}
