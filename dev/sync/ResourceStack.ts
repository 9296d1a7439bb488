interface Resource {
    close(): Promise<void>;
}

/** Closes what a multi-step start has opened, in reverse order, wherever that start stopped. */
export class ResourceStack {
    private readonly resources: Resource[] = [];

    async add<Opened extends Resource>(opening: Promise<Opened>): Promise<Opened> {
        const resource = await opening;
        this.resources.push(resource);
        return resource;
    }

    /** A failure to close one resource does not keep the others open. */
    async close(): Promise<void> {
        const resource = this.resources.pop();
        await resource?.close().finally(() => this.close());
    }
}
