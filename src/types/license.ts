export interface PackageLicense {
    name: string;
    version: string;
    /** An SPDX expression. */
    license: string;
    /** Empty when the package ships no licence file. */
    text: string;
}
