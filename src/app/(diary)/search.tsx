import type { ReactNode } from 'react';

import { ProGuard } from '@/components/pro/ProGuard';
import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute(): ReactNode {
  return (
    <ProGuard feature="search" hasTextInput>
      <SearchScreen />
    </ProGuard>
  );
}
