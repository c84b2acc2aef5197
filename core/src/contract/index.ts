import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { activityRoutes } from './activity';
import { authRoutes } from './auth';
import { billRoutes } from './bills';
import { cardRoutes } from './cards';
import { caseRoutes } from './cases';
import { employerRoutes } from './employerRoutes';
import { fxRoutes } from './fx';
import { messageRoutes } from './messages';
import { planRoutes } from './plans';
import { replyRoutes } from './replies';
import { statementRoutes } from './statements';
import { transferRoutes } from './transfers';
import { userRoutes } from './users';
import { xborderRoutes } from './xborder';

export * from './accounts';
export * from './activity';
export * from './auth';
export * from './bills';
export * from './cards';
export * from './cases';
export * from './employerRoutes';
export * from './errorBody';
export * from './events';
export * from './fields';
export * from './fx';
export * from './messages';
export * from './plans';
export * from './replies';
export * from './statements';
export * from './terms';
export * from './transactions';
export * from './transfers';
export * from './users';
export * from './xborder';
export type { RouteSpec } from './routeSpec';

export const routes = {
  ...authRoutes,
  ...userRoutes,
  ...replyRoutes,
  ...accountRoutes,
  ...activityRoutes,
  ...messageRoutes,
  ...fxRoutes,
  ...billRoutes,
  ...planRoutes,
  ...transferRoutes,
  ...xborderRoutes,
  ...cardRoutes,
  ...caseRoutes,
  ...statementRoutes,
  ...employerRoutes,
};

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
