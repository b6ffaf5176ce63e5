import { createAsyncThunk, createSelector, createSlice } from '@reduxjs/toolkit';

import { locate, type Reading } from '@/lib/locate';
import { distanceKm, isInside, type LatLng } from '@shared/geo';

import { type catalogueSlice } from './catalogue';

/** Less than this is the GPS wandering, which should move no pickup and refetch nothing. */
const MOVED_KM = 0.025;

interface WhereaboutsState {
  reading: Reading | null;
  isReading: boolean;
}

const initialState: WhereaboutsState = { reading: null, isReading: false };

type KnownState = { whereabouts: WhereaboutsState };

/** Takes a reading. After a refusal it prompts again only when the passenger asks for that. */
export const locationRead = createAsyncThunk<Reading, { askAgain: boolean }, { state: KnownState }>(
  'whereabouts/read',
  ({ askAgain }, { getState }) => locate(askAgain || getState().whereabouts.reading?.status !== 'denied'),
  { condition: (_options, { getState }) => !getState().whereabouts.isReading },
);

function isNews(last: Reading | null, next: Reading): boolean {
  if (last?.status !== 'located') return last?.status !== next.status;
  // Walking indoors loses the signal, not the place.
  return next.status === 'located' ? distanceKm(last.point, next.point) >= MOVED_KM : next.status === 'denied';
}

export const whereaboutsSlice = createSlice({
  name: 'whereabouts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locationRead.pending, (state) => {
        state.isReading = true;
      })
      .addCase(locationRead.fulfilled, (state, { payload }) => {
        state.isReading = false;
        if (isNews(state.reading, payload)) state.reading = payload;
      }),
});

export interface Whereabouts {
  status: 'locating' | 'located' | 'denied' | 'noFix' | 'outside';
  /** A usable default pickup: null without a fix inside the city. */
  here: LatLng | null;
  /** Where maps and search should look: `here`, or else the city's centre. */
  centre: LatLng | null;
}

export const selectWhereabouts = createSelector(
  (state: KnownState) => state.whereabouts.reading,
  (state: Parameters<typeof catalogueSlice.selectSlice>[0]) => state.catalogue.config?.city,
  (reading, city): Whereabouts => {
    const elsewhere = { here: null, centre: city?.centre ?? null };
    if (!reading || !city) return { status: 'locating', ...elsewhere };
    if (reading.status !== 'located') return { status: reading.status, ...elsewhere };
    if (city.bounds && !isInside(city.bounds, reading.point)) return { status: 'outside', ...elsewhere };
    return { status: 'located', here: reading.point, centre: reading.point };
  },
);
