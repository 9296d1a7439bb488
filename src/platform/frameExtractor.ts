export type FrameExtractor = object;
