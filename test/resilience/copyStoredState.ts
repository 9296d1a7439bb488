import { createFakePlatform, type FakePlatform } from '@test/fakes/createFakePlatform';
import { FakeClock } from '@test/fakes/FakeClock';

function copyEntries<Value>(source: Map<string, Value>, destination: Map<string, Value>): void {
    for (const [key, value] of source) destination.set(key, value);
}

/**
 * Returns the phone as a kill at this instant would leave it. Whatever the running app writes
 * afterwards goes to the original and is lost.
 */
export function copyStoredState(platform: FakePlatform): FakePlatform {
    const copy = { ...createFakePlatform(), clock: new FakeClock(platform.clock.now()) };
    copyEntries(platform.keyValueStore.rows, copy.keyValueStore.rows);
    copyEntries(platform.secureStore.values, copy.secureStore.values);
    copyEntries(platform.files.downloads.files, copy.files.downloads.files);
    copyEntries(platform.files.thumbnails.files, copy.files.thumbnails.files);
    return copy;
}
