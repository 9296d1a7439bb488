import fc from 'fast-check';
import type { Queue } from '@/types/playback';
import type { VideoFile } from '@/types/video';
import {
    createQueue,
    findNextIndex,
    findPreviousIndex,
    getCurrentItem,
    insertAfterCurrent,
    moveItem,
    removeItems,
    shuffleQueue,
    unshuffleQueue,
} from './queue';

fc.configureGlobal({ seed: 20270111, numRuns: 300 });

const createFiles = (count: number) =>
    Array.from({ length: count }, (_, index) => ({ name: `${index}.mp4` }) as VideoFile);
const getKeys = (queue: Queue) => queue.items.map(({ key }) => key);
const sortKeys = (keys: number[]) => [...keys].sort((first, second) => first - second);
const reverseItems = <Item>(items: Item[]) => [...items].reverse();
const isAlwaysPlayable = () => true;

const edits = fc.oneof(
    fc.constant((queue: Queue) => shuffleQueue(queue, reverseItems)),
    fc.constant(unshuffleQueue),
    fc.nat(3).map((count) => (queue: Queue) => insertAfterCurrent(queue, createFiles(count))),
    fc.tuple(fc.nat(), fc.nat()).map(
        ([from, to]) =>
            (queue: Queue) =>
                moveItem(queue, from % queue.items.length, to % queue.items.length),
    ),
    fc.nat(20).map((removedKey) => (queue: Queue) => {
        const shouldRemove = ({ key }) => key === removedKey && key !== getCurrentItem(queue).key;
        return removeItems(queue, shouldRemove);
    }),
);

const newQueues = fc
    .tuple(fc.integer({ min: 1, max: 12 }), fc.nat(), fc.constantFrom('off', 'all', 'one'))
    .map(([count, index, repeat]) => createQueue(createFiles(count), index % count, repeat));

const applyEdits = (queue: Queue, editList) =>
    editList.reduce((result, edit) => edit(result), queue);
const queues: fc.Arbitrary<Queue> = fc
    .tuple(newQueues, fc.array(edits))
    .map(([queue, list]) => applyEdits(queue, list));

test.each([
    ['off', 1, 2],
    ['off', 2, null],
    ['all', 2, 0],
    ['one', 1, 2],
] as const)('with repeat %s, Next from index %i of 3 gives %s', (repeat, index, expectedIndex) => {
    expect(findNextIndex(createQueue(createFiles(3), index, repeat), isAlwaysPlayable)).toBe(
        expectedIndex,
    );
});

test.each([
    ['off', 1, 3000, 0],
    ['off', 1, 3001, 1],
    ['off', 0, 0, 0],
    ['all', 0, 0, 2],
] as const)(
    'with repeat %s, Previous from index %i at %i ms gives %i',
    (repeat, index, positionMs, expectedIndex) => {
        const queue = createQueue(createFiles(3), index, repeat);

        expect(findPreviousIndex(queue, positionMs, isAlwaysPlayable)).toBe(expectedIndex);
    },
);

test.each([
    [1, 2],
    [2, 1],
])('removing the current item at index %i of 3 makes key %i current', (index, expectedKey) => {
    const queue = removeItems(
        createQueue(createFiles(3), index, 'off'),
        ({ key }) => key === index,
    );

    expect(getCurrentItem(queue).key).toBe(expectedKey);
});

test('removing every item leaves no queue', () => {
    expect(removeItems(createQueue(createFiles(2), 0, 'off'), () => true)).toBeNull();
});

test('no edit changes the current item', () => {
    fc.assert(
        fc.property(newQueues, fc.array(edits), (queue, editList) => {
            expect(getCurrentItem(applyEdits(queue, editList))).toBe(getCurrentItem(queue));
        }),
    );
});

test('keys stay unique, and both orders hold the same items', () => {
    fc.assert(
        fc.property(queues, (queue) => {
            const uniqueKeys = sortKeys([...new Set(getKeys(queue))]);
            expect(sortKeys(getKeys(unshuffleQueue(queue)))).toEqual(uniqueKeys);
        }),
    );
});

test('shuffle is a permutation that starts with the current item', () => {
    fc.assert(
        fc.property(queues, (queue) => {
            const shuffled = shuffleQueue(queue, reverseItems);
            expect(shuffled.items[0]).toBe(getCurrentItem(queue));
            expect(sortKeys(getKeys(shuffled))).toEqual(sortKeys(getKeys(queue)));
        }),
    );
});

test('turning shuffle off restores the queue', () => {
    fc.assert(
        fc.property(newQueues, (queue) => {
            expect(unshuffleQueue(shuffleQueue(queue, reverseItems))).toEqual(queue);
        }),
    );
});

test('an inserted file is the next one', () => {
    fc.assert(
        fc.property(queues, (queue) => {
            const files = createFiles(2);
            const result = insertAfterCurrent(queue, files);
            expect(result.items[findNextIndex(result, isAlwaysPlayable)].file).toBe(files[0]);
        }),
    );
});

test('with repeat off, Next visits exactly the later playable items, in order', () => {
    fc.assert(
        fc.property(queues, fc.func(fc.boolean()), (initialQueue, isKeyPlayable) => {
            const isPlayable = ({ key }) => isKeyPlayable(key);
            const visitedItems = [];
            let queue: Queue = { ...initialQueue, repeat: 'off' };
            while (findNextIndex(queue, isPlayable) !== null) {
                queue = { ...queue, index: findNextIndex(queue, isPlayable) };
                visitedItems.push(getCurrentItem(queue));
            }
            expect(visitedItems).toEqual(
                queue.items.slice(initialQueue.index + 1).filter(isPlayable),
            );
        }),
    );
});

test('a queue with no playable item has no next item in any repeat mode', () => {
    fc.assert(
        fc.property(queues, (queue) => {
            expect(findNextIndex(queue, () => false)).toBeNull();
        }),
    );
});
