import type { CrashReporter } from '@/types/services';

/** No crash service is bound, so a report goes nowhere even when the golfer allows it. */
export const crashReporter: CrashReporter = { report: () => {} };
