import { union, uniq, without } from 'es-toolkit';
import express, { type ErrorRequestHandler } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { ROLE_DEFAULTS } from '../../src/domain/permissions';
import type { TestLogin } from '../seed/logins';
import type { Relay } from '../server/relay';
import { panelOrder, type PanelOrder, type PanelState } from './contract';
import { NEW_WORK } from './newWork';
import { changePermissions, readPermissions } from './permissions';

const refuse: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => {
  response
    .status(400)
    .type('text')
    .send(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
};

/** The stand-in for the admin panel. `relays` are the phones', by port. */
export const panelRoutes = (
  db: Firestore,
  logins: TestLogin[],
  relays: Map<number, Relay>,
) => {
  const readState = async (): Promise<PanelState> => ({
    staff: await Promise.all(
      logins.map(async login => ({
        ...login,
        permissions: await readPermissions(db, login),
      })),
    ),
    branches: await Promise.all(
      uniq(logins.flatMap(({ branchIds }) => branchIds)).map(async id => {
        const branch = await db.collection('branches').doc(id).get();
        return { id, name: String(branch.get('name') ?? id) };
      }),
    ),
    phonePorts: [...relays.keys()],
  });

  /** Gives a sentence for the page to show, if there is one to say. */
  const carryOut = async (order: PanelOrder): Promise<string> => {
    if (order.type === 'add') {
      return NEW_WORK[order.kind](db, order.branchId);
    }
    if (order.type === 'signal') {
      const relay = relays.get(order.port);
      if (!relay) {
        throw new Error(`There is no phone on port ${order.port}.`);
      }
      relay.setSignal(order.signal);
      return '';
    }
    const login = logins.find(({ id }) => id === order.userId);
    if (!login) {
      throw new Error(`${order.userId} is not a test login.`);
    }
    switch (order.type) {
      case 'grant':
        await changePermissions(db, login, held =>
          union(held, [order.permission]),
        );
        return `${login.displayName} now holds ${order.permission}.`;
      case 'revoke':
        await changePermissions(db, login, held =>
          without(held, order.permission),
        );
        return `${login.displayName} no longer holds ${order.permission}.`;
      case 'reset':
        await changePermissions(db, login, () => ROLE_DEFAULTS[login.role]);
        return `${login.displayName} has the role’s defaults again.`;
    }
  };

  return express
    .Router()
    .get('/panel', async (_, response) => {
      response.json(await readState());
    })
    .post('/panel', express.json(), async ({ body }, response) => {
      response.type('text').send(await carryOut(panelOrder.parse(body)));
    })
    .use('/panel', refuse);
};
