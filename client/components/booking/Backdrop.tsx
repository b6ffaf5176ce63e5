import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandFill } from '@/components/ui/BrandFill';
import { layout } from '@/components/ui/layout';
import { PageFrame } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';

/** What stands behind the sheet on a device that has no map. */
export function Backdrop({ sheetHeight }: { sheetHeight: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <BrandFill style={[layout.fill, layout.centred, { paddingBottom: sheetHeight }]}>
        <Txt variant="headline" ink="onBrand" centred>
          {t('common.bookRide')}
        </Txt>
      </BrandFill>
    </PageFrame>
  );
}
