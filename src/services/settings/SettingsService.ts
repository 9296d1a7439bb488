import type { LanguageCode } from '@/constants/languages';
import type { CoreServices } from '@/services/createCoreServices';
import { DEFAULT_PREFERENCES, getPreferences, PREFERENCES_ID } from '@/stores/selectors';
import type { DeviceSettings } from '@/types/deviceSettings';
import type { Preferences } from '@/types/records';
import { selectLanguage } from '@/utils/languages';

/** Older than any edit, so a fresh install cannot overwrite the preferences in a backup. */
const NEVER_EDITED_AT = new Date(0).toISOString();

export class SettingsService {
    constructor(private readonly core: Pick<CoreServices, 'platform' | 'stores' | 'editor'>) {
        if (!core.stores.preferences.get(PREFERENCES_ID)) {
            this.setInitialLanguage(selectLanguage(core.platform.device.getLanguageTags()));
        }
    }

    /** Sets the language during onboarding, which does not count as an edit. */
    setInitialLanguage(language: LanguageCode): void {
        this.core.stores.preferences.put({
            id: PREFERENCES_ID,
            updatedAt: NEVER_EDITED_AT,
            isPending: false,
            data: { ...DEFAULT_PREFERENCES, language },
        });
    }

    updatePreferences(changes: Partial<Preferences>): void {
        const { stores, editor } = this.core;
        editor.saveRecord(stores.preferences, PREFERENCES_ID, {
            ...getPreferences(stores),
            ...changes,
        });
    }

    updateDeviceSettings(changes: Partial<DeviceSettings>): void {
        this.core.stores.deviceSettings.setState(changes);
    }
}
