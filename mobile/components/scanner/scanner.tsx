import { CODE_LENGTHS, type CodeKind } from '@ospiva/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Body, Button, FailureNotice, Field, Footer, Notice, Text } from '@/components/ui';
import { useRuntime } from '@/store/runtime';

import { useCameraAccess } from './use-camera-access';
import { useScan } from './use-scan';
import { Viewfinder } from './viewfinder';

interface ScannerProps {
  kind: CodeKind;
  /** Gets a well-formed code, once. If it rejects, the reason is shown in place. */
  onCode(code: string): Promise<unknown>;
  /** A way out of a particular refusal. */
  remedyFor?(error: Error): ReactNode;
  children?: ReactNode;
}

/** Reads a guest's or a voucher's code from the camera or the keyboard. It fills a screen. */
export function Scanner({ kind, onCode, remedyFor, children }: ScannerProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const [access, askAgain] = useCameraAccess();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [typed, setTyped] = useState('');
  const scan = useScan(kind, (code) => onCode(code).then(() => setTyped('')));

  const noCamera = access === 'denied' || access === 'blocked';
  const failure = scan.error && (
    <>
      <FailureNotice error={scan.error} />
      {remedyFor?.(scan.error)}
    </>
  );

  if (noCamera || prefersTyping) {
    return (
      <>
        <Body>
          {children}
          <Field
            label={t(`scanner.${kind}.field`)}
            hint={t('scanner.hint', { length: CODE_LENGTHS[kind] })}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => scan.submit(typed)}
            autoFocus={prefersTyping}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
          />
          {failure}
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
              onPress={() => setPrefersTyping(false)}
            />
          )}
        </Body>
        <Footer>
          <Button
            label={t(`scanner.${kind}.submit`)}
            busy={scan.busy}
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
        {failure ?? <Text centered>{t(`scanner.${kind}.prompt`)}</Text>}
        <Viewfinder
          allowed={access === 'granted'}
          busy={scan.busy}
          onSeen={scan.see}
          onBroken={() => setPrefersTyping(true)}
        />
      </Body>
      <Footer>
        {scan.error && (
          <Button
            label={t(scan.retry ? 'common.tryAgain' : 'scanner.scanAgain')}
            icon="retry"
            onPress={scan.retry ?? scan.rearm}
          />
        )}
        <Button
          variant="text"
          icon="keyboard"
          label={t('scanner.typeCode')}
          onPress={() => setPrefersTyping(true)}
        />
      </Footer>
    </>
  );
}
