import express, { type Response } from 'express';
import { z } from 'zod';

export const GATEWAY_PATH = '/pushes';

const push = z.object({ token: z.string(), data: z.looseObject({}) });

/** Takes the functions' pushes, and streams each to the browser phone that holds its token. */
export const pushGateway = () => {
  const listeners = new Map<Response, string>();
  return express
    .Router()
    .get(`${GATEWAY_PATH}/:token`, ({ params }, response) => {
      listeners.set(response, params.token);
      response.on('close', () => listeners.delete(response));
      response.type('text/event-stream').flushHeaders();
    })
    .post(GATEWAY_PATH, express.json(), ({ body }, response) => {
      const { data: sent, error } = push.safeParse(body);
      if (error) {
        response.status(400).type('text').send(z.prettifyError(error));
        return;
      }
      for (const [listener, token] of listeners) {
        if (token === sent.token) {
          listener.write(`data: ${JSON.stringify(sent.data)}\n\n`);
        }
      }
      response.sendStatus(202);
    });
};
