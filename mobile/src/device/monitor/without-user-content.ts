import { ERROR_STATUS } from '@journal/domain/api/errors';
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit/object';
import { errorCodeOf } from '../error-code.ts';

const ERROR_CLASS = /^[\w.$]*(Error|Exception)$/;
const EXPO_ERROR_CODE = /^ERR_[A-Z_]+$/;
const BUNDLES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/**
 * Builds a report afresh from what is known to hold nothing of the family's: which build, what kind of phone, what kind
 * of error, and where in the code. A message can quote a title or recognised text, so the error's code takes its place.
 */
export function withoutUserContent(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const { os = {}, device = {} } = event.contexts ?? {};
  const code = knownCodeOf(hint.originalException);

  return {
    ...pick(event, [
      'event_id',
      'timestamp',
      'platform',
      'level',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    type: undefined,
    tags: pick(event.tags ?? {}, ['area']),
    contexts: { os: pick(os, ['name', 'version']), device: pick(device, ['manufacturer', 'model']) },
    exception: { values: event.exception?.values?.map((exception) => bareException(exception, code)) },
  };
}

function knownCodeOf(error: unknown): string | undefined {
  const code = errorCodeOf(error) ?? '';
  return EXPO_ERROR_CODE.test(code) || Object.hasOwn(ERROR_STATUS, code) ? code : undefined;
}

function bareException({ type = '', mechanism, stacktrace }: Exception, code: string | undefined): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    value: code ?? 'Message withheld',
    // Release health counts a crash by these two.
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: stacktrace?.frames?.flatMap(placeInBundle) },
  };
}

/** Sentry can mistake a line of a long message for a frame, so even function names go. The source map restores them. */
function placeInBundle(frame: StackFrame): StackFrame[] {
  const isOurs = BUNDLES.includes(frame.filename ?? '') && frame.colno !== undefined;
  return isOurs ? [pick(frame, ['filename', 'lineno', 'colno', 'in_app'])] : [];
}
