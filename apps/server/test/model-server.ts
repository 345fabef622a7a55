import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { ChatMessage } from '../src/plans/chat';
import { listenOnLoopback } from './loopback';

export interface ModelRequest {
  path?: string;
  authorization?: string;
  model: string;
  messages: ChatMessage[];
  response_format: { json_schema: { schema: { properties: Record<string, { enum: string[] }> } } };
}

export type ModelAnswer = (response: ServerResponse, request: ModelRequest) => void;

interface ModelServer {
  url: string;
  requests: ModelRequest[];
  /** Forgets the requests so far, and answers the next ones in this order. */
  willAnswer(...answers: ModelAnswer[]): void;
  close(): Promise<void>;
}

export function completion(content: string | null, finishReason = 'stop'): ModelAnswer {
  const body = { choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] };
  return (response) => response.setHeader('content-type', 'application/json').end(JSON.stringify(body));
}

/** Stands in for a server of OpenAI's chat completions. */
export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelRequest[] = [];
  let answers: ModelAnswer[] = [];

  const server = createServer((incoming, response) => {
    const answer = answers.shift();
    json(incoming).then(
      (body) => {
        const { url: path, headers } = incoming;
        const request = { ...(body as ModelRequest), path, authorization: headers.authorization };
        requests.push(request);
        if (answer) answer(response, request);
        else response.writeHead(500).end();
      },
      () => response.destroy(),
    );
  });

  return {
    url: `http://${await listenOnLoopback(server)}/v1`,
    requests,
    willAnswer(...next) {
      requests.length = 0;
      answers = next;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
