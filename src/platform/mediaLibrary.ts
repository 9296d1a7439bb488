export type MediaLibrary = object;
