import * as laterScreens from './laterScreens';

export interface ScreenSource {
  screens?: typeof laterScreens;
  load: () => Promise<void>;
}

/** A phone has every screen in its one bundle. */
export const screenSource: ScreenSource = { screens: laterScreens, load: () => Promise.resolve() };
