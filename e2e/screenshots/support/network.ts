import type { Route } from '@playwright/test';

/** How the API answers a request in each state that a screen must handle. */
export const ROUTE_HANDLERS = {
  loading: () => undefined,
  error: (route: Route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'simulated failure' } }),
  offline: (route: Route) => route.abort(),
};

export type NetworkState = keyof typeof ROUTE_HANDLERS;
