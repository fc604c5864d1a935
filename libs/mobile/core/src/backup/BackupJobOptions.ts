export type BackupStage = 'downloading' | 'writing' | 'verifying' | 'restoring';

export interface BackupJobOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1 within each stage. */
  onProgress?: (stage: BackupStage, fraction: number) => void;
}
