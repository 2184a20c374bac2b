import { CODE_LENGTHS } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Body,
  Button,
  Field,
  Footer,
  Notice,
  Text,
  WriteButton,
  WriteNotice,
} from '@/components/ui';
import { errorText } from '@/i18n/errors';
import { isUnconfirmed } from '@/store/attempts';
import { useRuntime } from '@/store/runtime';

import { useCameraAccess } from './use-camera-access';
import type { Scan } from './use-scan';
import { Viewfinder } from './viewfinder';

interface ScannerProps {
  scan: Scan;
  /** Takes the place of the plain reason, for a refusal that has more to say. */
  refusal?: ReactNode;
  /** The refusal asks something of the user, and no other code is taken until "Scan again". */
  paused?: boolean;
  children?: ReactNode;
}

/** Reads a guest's or a voucher's code from the camera or the keyboard. It fills a screen. */
export function Scanner({ scan, refusal, paused, children }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const [access, askAgain] = useCameraAccess();
  const { kind, state, invalid, typed } = scan;

  const noCamera = access === 'denied' || access === 'blocked';
  const typing = noCamera || scan.typing;
  const refused = state.status === 'refused';
  const reason = invalid ? (
    <Notice urgent tone="failure" icon="alert" title={errorText(invalid)} />
  ) : (
    refused && (refusal ?? <WriteNotice write={state} />)
  );

  if (paused) {
    return (
      <>
        <Body>
          {children}
          {refusal}
        </Body>
        <Footer>
          <Button
            variant="text"
            icon="retry"
            label={t(typing ? 'scanner.anotherCode' : 'scanner.scanAgain')}
            onPress={scan.reset}
          />
        </Footer>
      </>
    );
  }

  if (typing) {
    return (
      <>
        <Body>
          {children}
          <Field
            label={t(`scanner.${kind}.field`)}
            hint={t(`scanner.${kind}.hint`, { length: CODE_LENGTHS[kind] })}
            value={typed}
            onChangeText={scan.setTyped}
            onSubmitEditing={() => scan.submit(typed)}
            autoFocus={scan.typing && typed === ''}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
          />
          {reason}
          {noCamera ? (
            <Notice
              tone="neutral"
              icon="camera"
              title={t('scanner.noCamera')}
              detail={t('scanner.noCameraHint')}
            >
              <Button
                compact
                variant="outline"
                label={t(access === 'blocked' ? 'common.openSettings' : 'scanner.allowCamera')}
                onPress={access === 'blocked' ? device.openSettings : askAgain}
              />
            </Notice>
          ) : (
            <Button
              variant="text"
              icon="camera"
              label={t('scanner.useCamera')}
              onPress={() => scan.setTyping(false)}
            />
          )}
        </Body>
        <Footer>
          <WriteButton
            write={refused ? { ...state, error: undefined } : state}
            label={t(`scanner.${kind}.submit`)}
            onPress={() => scan.submit(typed)}
          />
        </Footer>
      </>
    );
  }

  return (
    <>
      <Body>
        {children}
        {reason || <Text centered>{t(`scanner.${kind}.prompt`)}</Text>}
        <Viewfinder
          allowed={access === 'granted'}
          busy={state.status === 'sending'}
          onSeen={scan.see}
          onBroken={() => scan.setTyping(true)}
        />
      </Body>
      <Footer>
        {reason ? (
          <Button label={t('scanner.scanAgain')} icon="retry" onPress={scan.reset} />
        ) : (
          (state.status === 'unsent' || isUnconfirmed(state)) && (
            <WriteButton
              write={state}
              icon="retry"
              label={t('common.tryAgain')}
              onPress={state.retry}
            />
          )
        )}
        <Button
          variant="text"
          icon="keyboard"
          label={t('scanner.typeCode')}
          onPress={() => scan.setTyping(true)}
        />
      </Footer>
    </>
  );
}
