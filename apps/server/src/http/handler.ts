import type { Readable } from 'node:stream';
import type { Body, Params, Reply, RouteName, Routes } from '@textbook/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Row } from '../db/schema';
import type { Services } from '../services';

/** Whoever sent a request. */
export interface Viewer extends Row<'users'> {
  sessionId: string;
  /** The clock as the request began. All that it then reads is at least this new. */
  asOf: string;
  epoch: string;
}

export interface Context<Name extends RouteName> extends Services {
  viewer: Routes[Name] extends { public: true } ? null : Viewer;
  params: Params<Name>;
  query: Routes[Name] extends { query: infer Schema } ? z.output<Schema> : undefined;
  body: Body<Name>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Outcome<Name extends RouteName> = Routes[Name] extends { download: string }
  ? Promise<Readable | undefined>
  : Routes[Name] extends { reply: unknown }
    ? Promise<Reply<Name>>
    : Promise<void>;

/** One for each route of the contract, so a route without a handler does not compile. */
export type Handlers = { [Name in RouteName]: (context: Context<Name>) => Outcome<Name> };
