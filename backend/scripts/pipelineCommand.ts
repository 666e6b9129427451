/** Reads the file at `inputPath` and returns the rows to print as JSON Lines. */
export type PipelineCommand = (inputPath: string, options: { url?: string }) => object[] | Promise<object[]>;
