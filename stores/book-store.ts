import { create } from 'zustand';
import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { onBookChange } from '@/db/connection';
import { currentRevision, isOutdated, newReading } from '@/db/revisions';
import { currentDay, onClockTick } from '@/device/clock';
import { loadHome } from '@/services/home/home-service';
import { loadProfile } from '@/services/settings/profile-service';
import { openBook } from '@/services/startup-service';
import type { Day } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import { explain } from '@/utils/errors';
import { readAhead } from './query-store';

interface BookState {
  isOpen: boolean;
  error: string | null;
  profile: AgentProfile;
  today: Day;
  /** Goes up with every write, once `profile` is current. */
  revision: number;
}

export const useBookStore = create<BookState>(() => ({
  isOpen: false,
  error: null,
  profile: PROFILE_DEFAULTS,
  today: currentDay(),
  revision: 0,
}));

const { setState } = useBookStore;

function followBook() {
  onClockTick(() => setState({ today: currentDay() }));
  const ofProfile = newReading('profile');
  onBookChange(() => {
    const revision = currentRevision();
    if (!isOutdated(ofProfile)) return setState({ revision });
    ofProfile.since = revision;
    loadProfile().then(
      (profile) => setState({ profile, revision: currentRevision() }),
      (error) => setState({ error: explain(error) })
    );
  });
}

async function open() {
  setState({ error: null });
  const wasOpen = useBookStore.getState().isOpen;
  try {
    if (!wasOpen) await openBook();
    const profile = await loadProfile();
    // A new install opens on onboarding, and may have restored a book before Home is drawn.
    if (profile.name) await readAhead(loadHome, useBookStore.getState().today, profile.leadDays);
    setState({ isOpen: true, profile });
    if (wasOpen) return;
    followBook();
  } catch (error) {
    setState({ error: explain(error) });
  }
}

let opening: Promise<void> | undefined;

/** Opens the book, or joins the opening that is under way. It can be called again after a failure. */
export const startBook = () => (opening ??= open().finally(() => (opening = undefined)));

export const useToday = () => useBookStore((state) => state.today);
export const useProfile = () => useBookStore((state) => state.profile);
