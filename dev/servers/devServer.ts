import express, {type RequestHandler} from 'express';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {DEV_FEATURES} from '../features';
import type {Service} from '../features/devFeature';
import {DEV_PORTS} from '../ports';
import {startHttpServer} from './httpServer';
import {createSampleAccountRouter} from './sampleAccount';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Lets the preview call this server, and no other website that the developer has open. */
const allowLocalOrigins: RequestHandler = (request, response, next) => {
  const origin = request.get('origin');
  if (origin && !LOCAL_ORIGIN.test(origin)) {
    response.sendStatus(403);
    return;
  }
  response.vary('Origin').set({
    'Access-Control-Allow-Origin': origin ?? 'null',
    'Access-Control-Allow-Methods': '*',
    'Access-Control-Allow-Headers': request.get('access-control-request-headers') ?? '',
    'Access-Control-Expose-Headers': '*',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
  } else {
    next();
  }
};

export function startDevServer(dependencies: Dependencies): Promise<Service> {
  const app = express().use(allowLocalOrigins, express.json({limit: '25mb'}));
  app.use(createSampleAccountRouter(dependencies));
  for (const feature of DEV_FEATURES) {
    if (feature.createRouter) {
      app.use(feature.createRouter(dependencies));
    }
  }
  return startHttpServer(DEV_PORTS.devServer, app);
}
