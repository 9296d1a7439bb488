import { SyncStandIn } from '@dev/sync/stand-in/SyncStandIn';
import { pressButton } from '@test/fixtures/pressButton';
import { renderApp } from '@test/fixtures/renderApp';
import {
    getPlaylistNames,
    OTHER_EMAIL,
    startSignedInDevice,
    startSyncDevice,
    TEST_EMAIL,
    type SyncDevice,
} from '@test/fixtures/syncDevices';
import { act, fireEvent, screen } from '@testing-library/react-native';

jest.mock('@/services/sync/LiveSocket');

let standIn: SyncStandIn;
let phone: SyncDevice;

beforeEach(() => {
    standIn = new SyncStandIn();
});

function submitEmail(email: string) {
    fireEvent.changeText(screen.getByLabelText('Email'), email);
    pressButton('Send code');
}

function typeCode(text: string) {
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
}

async function openCodeScreen(email = TEST_EMAIL) {
    const view = await renderApp(phone, '/account/email');
    submitEmail(email);
    await screen.findByText('Check your email');
    return view;
}

describe('the email screen', () => {
    beforeEach(async () => {
        phone = await startSyncDevice(standIn);
        await renderApp(phone, '/account/email');
    });

    test('explains a malformed address without a request', async () => {
        submitEmail('viewer@example');

        expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();
        expect(phone.link.requests).toEqual([]);
    });

    test('keeps the address when the server cannot be reached', async () => {
        phone.link.isServerDown = true;

        submitEmail(TEST_EMAIL);

        expect(await screen.findByText(/^Couldn’t reach Reelcove/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
    });

    test('says how long to wait after too many codes', async () => {
        for (let index = 0; index < 5; index++) standIn.codes.issueCode(TEST_EMAIL, Date.now());

        submitEmail(TEST_EMAIL);

        expect(await screen.findByText('Too many attempts. Try again in 1 h.')).toBeOnTheScreen();
    });
});

describe('the code screen', () => {
    let view: Awaited<ReturnType<typeof openCodeScreen>>;

    beforeEach(async () => {
        phone = await startSyncDevice(standIn);
        view = await openCodeScreen(' Viewer@Example.com ');
    });

    test('signs in on the sixth digit and returns to the Account screen', async () => {
        typeCode(standIn.codes.getCode(TEST_EMAIL));

        expect(await screen.findByText('Up to date')).toBeOnTheScreen();
        expect(view.getPathname()).toBe('/account');
    });

    test('replaces typed digits with a pasted code', async () => {
        typeCode('48');

        typeCode(`48${standIn.codes.getCode(TEST_EMAIL)}\n`);

        expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    });

    test('asks the system for one-time-code autofill', () => {
        expect(screen.getByLabelText('Sign-in code')).toHaveProp('autoComplete', 'one-time-code');
    });

    test('explains and clears a wrong code', async () => {
        typeCode(standIn.codes.getCode(TEST_EMAIL) === '000000' ? '000001' : '000000');

        expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
    });

    test('keeps the code for Retry after a network failure', async () => {
        phone.link.isServerDown = true;
        typeCode(standIn.codes.getCode(TEST_EMAIL));
        await screen.findByText(/^Couldn’t reach Reelcove/);
        phone.link.isServerDown = false;

        pressButton('Retry');

        expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    });

    test('counts down to the next code', async () => {
        await act(() => phone.platform.clock.advance(1000));

        expect(screen.getByText('Send a new code in 0:59')).toBeOnTheScreen();
    });

    test('sends a new code after 60 s', async () => {
        for (let second = 0; second < 60; second++) {
            await act(() => phone.platform.clock.advance(1000));
        }

        pressButton('Send a new code');

        expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
        expect(phone.link.getRoutes()).toEqual(['POST /auth/request', 'POST /auth/request']);
    });
});

describe('a different user', () => {
    let view: Awaited<ReturnType<typeof openCodeScreen>>;

    beforeEach(async () => {
        phone = await startSignedInDevice(standIn);
        phone.playlists.createPlaylist('Trips');
        await phone.sync.signOut();
        view = await openCodeScreen(OTHER_EMAIL);
        typeCode(standIn.codes.getCode(OTHER_EMAIL));
        await screen.findByText('This phone has another account’s library');
    });

    test.each([
        ['Merge', ['Trips']],
        ['Replace this device’s data', []],
    ])('signs in with %s', async (choice, expectedNames) => {
        pressButton(choice);

        expect(await screen.findByText('Up to date')).toBeOnTheScreen();
        expect(getPlaylistNames(phone)).toEqual(expectedNames);
    });

    test('returns to the signed-out Account screen with Cancel', async () => {
        pressButton('Cancel');

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
        expect(view.getPathname()).toBe('/account');
    });
});

test('opens the email screen from a link to the code screen', async () => {
    const view = await renderApp(await startSyncDevice(standIn), '/account/code');

    expect(view.getPathname()).toBe('/account/email');
});
