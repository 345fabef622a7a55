import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

/** An error's name is free text, like its message. */
const KNOWN_KIND = /^(Abort|Aggregate|QuotaExceeded|Range|Reference|Security|Syntax|Type|URI|Zod)Error$/;
const OUR_BUNDLE = /(?:^|[ /])(main\.jsbundle|index\.android\.bundle|[\w-]+-[0-9a-f]{32}\.js)$/;
/** Hermes counts its bytecode from 0, and Sentry counts columns from 1. */
const COLUMN_SHIFT = Platform.OS === 'web' ? 0 : 1;

/** Sentry's name for one of our bundles. Any other path may be a page's address, or a line of the message. */
function bundleAt(path = ''): string | undefined {
  const name = OUR_BUNDLE.exec(path)?.[1];
  return name && `app:///${name}`;
}

/** Without the function's name, which an engine may take from a key in her records. Source maps restore it. */
function allowedFrames({ filename, lineno, colno = 0 }: StackFrame): StackFrame[] {
  const bundle = bundleAt(filename);
  return bundle ? [{ filename: bundle, lineno, colno: colno + COLUMN_SHIFT, in_app: true }] : [];
}

function allowedException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: KNOWN_KIND.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(allowedFrames) },
  };
}

/** The ids by which Sentry finds each bundle's source map. */
function allowedDebugMeta({ debug_meta }: ErrorEvent): ErrorEvent['debug_meta'] {
  const images = debug_meta?.images?.flatMap(({ code_file, debug_id }) => {
    const bundle = bundleAt(code_file);
    return bundle ? { type: 'sourcemap' as const, code_file: bundle, debug_id } : [];
  });
  return images && { images };
}

/** All that a crash report holds. It is built afresh, so that nothing gets in by being overlooked. */
export function allowedEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    platform: 'javascript',
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(allowedException) },
    debug_meta: allowedDebugMeta(event),
  };
}
