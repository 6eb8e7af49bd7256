import type { CrashReporter } from '@/types/services';

export class FakeCrashReporter implements CrashReporter {
  readonly reports: Error[] = [];

  report = (error: Error): void => void this.reports.push(error);
}
