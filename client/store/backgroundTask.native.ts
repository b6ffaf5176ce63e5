import { defineTask } from 'expo-task-manager';

import { LOCATION_TASK } from '@/lib/backgroundLocation';

import { appStore } from './appStore';
import { followInBackground, syncBackground } from './background';

// At the top level, because the system may start the app for this task alone.
defineTask(LOCATION_TASK, () => followInBackground(appStore));

// Signed out, there is no trip watcher to stop what an earlier run left going.
void appStore.restored.then(() => appStore.dispatch(syncBackground()));
