export type FurnaceFileErrorCode =
  | 'notFurnaceFile'
  | 'backupFile'
  | 'tooLarge'
  | 'damaged'
  | 'newerFormat'
  | 'unreadableFile'
  | 'sampleFurnace'
  | 'unreadableFurnace';

/** A furnace file that cannot be created or merged. */
export class FurnaceFileError extends Error {
  constructor(
    readonly code: FurnaceFileErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The furnace file is refused: ${code}.`, options);
  }
}
