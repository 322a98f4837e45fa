import type { ReactNode } from 'react';

import { NoticeContent, type NoticeType } from '../onboarding/NoticeContent';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';

export function NoticeScreen({ type }: { type: NoticeType }): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <NoticeContent type={type} />
      </ScrollContent>
    </Screen>
  );
}
