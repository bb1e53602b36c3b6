import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FooterActions } from '../../components/common/FooterActions';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

interface Props {
  errorMessage?: string;
  button: ReactNode;
  children: ReactNode;
}

export const ImportFrame = ({ errorMessage, button, children }: Props) => (
  <Screen
    header={<ScreenHeader title="Import numbers" />}
    footer={
      <FooterActions>
        {errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
        {button}
      </FooterActions>
    }
  >
    {children}
  </Screen>
);
