export interface TaskProgress {
  step: 'downloading' | 'exporting' | 'archiving' | 'restoring';
  doneCount: number;
  totalCount: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

export interface RecordCounts {
  treeCount: number;
  visitCount: number;
  photoCount: number;
}
