import type { ScreenParams, TabParams } from '../src/lib/screenParams';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams, TabParams {}
  }
}
