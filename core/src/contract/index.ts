import type { z } from 'zod';
import { employerRoutes } from './employerRoutes';
import { walletRoutes } from './walletRoutes';

export * from './fields';
export * from './records';
export type { RouteSpec } from './routeSpec';

export const routes = { ...walletRoutes, ...employerRoutes };

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type KeyedRouteName = {
  [Name in RouteName]: Routes[Name] extends { keyed: true } ? Name : never;
}[RouteName];

type Part = 'params' | 'query' | 'body';

/** What a client sends: only the parts that the route has. */
export type RouteInput<Name extends RouteName> = {
  [Key in keyof Routes[Name] & Part]: z.input<Routes[Name][Key]>;
};

/** The same after validation, as a handler gets it. */
export type CheckedInput<Name extends RouteName> = {
  [Key in keyof Routes[Name] & Part]: z.output<Routes[Name][Key]>;
};

export type RouteReply<Name extends RouteName> = z.output<Routes[Name]['reply']>;
