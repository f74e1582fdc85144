import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { SharedReport, SharedTrip } from '../../src/domain/apiTypes';
import {
  zReportRequest,
  zTripRequest,
} from '../../src/services/api/generated/zod.gen';
import { CANNED_ENDPOINTS } from './endpoints';

const DELETE_INSTALL_PREFIX = 'DELETE /installs/';

interface Records {
  reports: SharedReport[];
  trips: SharedTrip[];
  deletedInstallIds: string[];
}

interface Reply {
  status: number;
  body?: unknown;
}

export interface HttpFake extends Records {
  url: string;
  close(): void;
}

/** Serves canned replies on loopback. A `port` of 0 selects a free one. */
export async function startHttpFake(port = 0): Promise<HttpFake> {
  const records: Records = { reports: [], trips: [], deletedInstallIds: [] };
  const server = createServer((request, response) => {
    void text(request)
      .then(body =>
        handleRequest(
          `${request.method} ${request.url}`,
          body && JSON.parse(body),
          records
        )
      )
      .catch((error: unknown) => ({
        status: 422,
        body: { detail: String(error) },
      }))
      .then(({ status, body }) =>
        response
          .writeHead(status, { 'Content-Type': 'application/json' })
          .end(JSON.stringify(body))
      );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    ...records,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

function handleRequest(route: string, body: unknown, records: Records): Reply {
  if (route === 'POST /reports') {
    records.reports.push(zReportRequest.parse(body));
    return { status: 204 };
  }
  if (route === 'POST /trips') {
    records.trips.push(zTripRequest.parse(body));
    return { status: 204 };
  }
  if (route.startsWith(DELETE_INSTALL_PREFIX)) {
    records.deletedInstallIds.push(route.slice(DELETE_INSTALL_PREFIX.length));
    return { status: 202 };
  }
  const buildReply = CANNED_ENDPOINTS.get(route);
  return buildReply ? { status: 200, body: buildReply(body) } : { status: 404 };
}
