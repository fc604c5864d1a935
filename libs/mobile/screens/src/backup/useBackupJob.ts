import type { BackupJobOptions, BackupStage } from '@daykeep/core/backup';
import { useEffect, useRef, useState } from 'react';

type RunJob<Result> = (options: BackupJobOptions) => Promise<Result>;

export type UnfinishedJob =
  | { status: 'running'; stage: BackupStage | null; percent: number }
  | { status: 'failed'; error: unknown; retry: () => void };

type BackupJob<Result> = UnfinishedJob | { status: 'done'; result: Result };

/** The job is null until it is started, and is aborted when the component unmounts. */
export function useBackupJob<Result>(): [BackupJob<Result> | null, (run: RunJob<Result>) => void] {
  const [job, setJob] = useState<BackupJob<Result> | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      controllerRef.current?.abort();
    };
  }, []);

  function reportProgress(stage: BackupStage, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    setJob((current) =>
      current?.status === 'running' && (current.stage !== stage || current.percent !== percent)
        ? { status: 'running', stage, percent }
        : current,
    );
  }

  function startJob(run: RunJob<Result>): void {
    // The user may have left while the password was being checked, or tapped twice.
    if (!isMounted.current || controllerRef.current) return;
    controllerRef.current = new AbortController();
    setJob({ status: 'running', stage: null, percent: 0 });
    void run({ signal: controllerRef.current.signal, onProgress: reportProgress })
      .then(
        (result) => setJob({ status: 'done', result }),
        (error: unknown) => setJob({ status: 'failed', error, retry: () => startJob(run) }),
      )
      .finally(() => (controllerRef.current = null));
  }

  return [job, startJob];
}
