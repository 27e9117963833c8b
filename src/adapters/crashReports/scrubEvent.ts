import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

function scrubFrame({ filename, function: name, lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename, function: name, lineno, colno, in_app };
}

/** Drops the message, which can quote any value that the failing code was handling. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // The parser can mistake a line of the message for a frame, which then has no position.
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.colno).map(scrubFrame) },
  };
}

/** Copies only the fields that are known to be safe, so a field that the SDK adds later is dropped. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
