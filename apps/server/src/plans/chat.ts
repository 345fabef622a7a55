import { z } from 'zod';
import type { Config } from '../settings';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatReply {
  text: string;
  cutShort: boolean;
}

/** Asks for JSON of the given schema. Rejects when the model cannot be reached or refuses the request. */
export type Chat = (messages: ChatMessage[], schema: object, signal: AbortSignal) => Promise<ChatReply>;

const completionSchema = z.object({
  choices: z.array(
    z.object({ finish_reason: z.string().nullish(), message: z.object({ content: z.string().nullish() }) }),
  ),
});

/** Any server with OpenAI's chat completions. No token limit or temperature is sent: servers disagree on both. */
export function chatModel(config: Pick<Config, 'AI_BASE_URL' | 'AI_MODEL' | 'AI_API_KEY'>): Chat {
  const headers = new Headers({ 'content-type': 'application/json' });
  if (config.AI_API_KEY) headers.set('authorization', `Bearer ${config.AI_API_KEY}`);

  return async (messages, schema, signal) => {
    const response = await fetch(`${config.AI_BASE_URL}/chat/completions`, {
      method: 'POST',
      headers,
      signal,
      body: JSON.stringify({
        model: config.AI_MODEL,
        messages,
        response_format: { type: 'json_schema', json_schema: { name: 'plan', strict: true, schema } },
      }),
    });
    const body: unknown = await response.json().catch(() => null);
    signal.throwIfAborted();
    if (!response.ok) throw new Error(`The model's server answered ${response.status}`);

    const choice = completionSchema.safeParse(body).data?.choices.at(0);
    return { text: choice?.message.content ?? '', cutShort: choice?.finish_reason === 'length' };
  };
}
