export interface FileSharing {
    /** Opens the system's share sheet with `text` as a file. Resolves when the sheet closes. */
    shareJsonFile(fileName: string, text: string): Promise<void>;
}
