import { businessForm, type Business, type BusinessRole } from '@ospiva/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/support/legal-links';
import { Body } from '@/components/ui';
import { useChangedFields } from '@/hooks/use-changed-fields';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWriteForm } from '@/hooks/use-write-form';
import { useLanguage } from '@/i18n';
import { isInDoubt } from '@/store/attempts';
import { useUpdateBusiness } from '@/store/business';
import { usePictureDraft } from '@/store/pictures';
import type { Write, WriteState } from '@/store/use-write';

import { entriesOf } from './business-entries';
import { ListingFields } from './listing-fields';
import { LivePreview } from './live-preview';
import { phoneRegion } from './phone-field';
import { PictureField } from './picture-field';
import { PictureFooter } from './picture-footer';
import { SaveFooter } from './save-footer';

interface Props {
  type: BusinessRole;
  /** The business to edit. */
  business?: Business;
  /** In its place, the write that makes a first profile. */
  creation?: Write<'createProfile'>;
  /** The server has the fields and the pictures. */
  onSaved(): void;
}

/** Save sends the fields, and then each picture that has changed. */
export function BusinessProfileForm({ type, business, creation, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const update = useUpdateBusiness();
  const stored = business ?? creation?.reply?.business;
  const changedOf = useChangedFields(stored, update);
  const cover = usePictureDraft('cover', stored?.coverUrl);
  const logo = usePictureDraft('logo', stored?.logoUrl);
  const pictures = [cover, logo];
  const [fieldsSaved, setFieldsSaved] = useState(false);

  const write: WriteState = creation && update.status === 'idle' ? creation : update;
  const { form, submit, state, dirty } = useWriteForm({
    schema: businessForm(type, phoneRegion()),
    defaultValues: entriesOf(business),
    write,
    send(values) {
      if (!stored) return creation?.send({ body: { role: type, business: values, language } });
      const changes = changedOf(values);
      const moved = 'lat' in changes || 'lng' in changes;
      const body = { ...changes, ...(moved && { lat: values.lat, lng: values.lng }) };
      return update.send({ params: { id: stored.id }, body });
    },
    onSaved: () => setFieldsSaved(true),
  });
  if (fieldsSaved && dirty) setFieldsSaved(false);

  const next = pictures.find(({ unsaved }) => unsaved);
  const preparing = pictures.some((picture) => picture.preparing);
  const unreadable = pictures.some((picture) => picture.unreadable);
  const underWay = fieldsSaved && !preparing && !unreadable;
  const sent = underWay ? next : undefined;
  useLeaveGuard(
    dirty || preparing || next !== undefined,
    sent?.write ?? state,
    sent && t(`${sent.kind}.${isInDoubt(sent.write) ? 'doubt' : 'failed'}`),
  );

  const saveNext = (): void => (next && stored ? next.save(stored.id) : onSaved());
  const advance = useEffectEvent(saveNext);
  useEffect(() => {
    if (underWay) advance();
  }, [underWay, next?.kind]);

  const save = (): void => {
    setFieldsSaved(false);
    for (const picture of pictures) picture.clearError();
    submit();
  };

  return (
    <>
      <Body>
        <LivePreview type={type} form={form} coverUrl={cover.uri} logoUrl={logo.uri} />
        {pictures.map((picture) => (
          <PictureField
            key={picture.kind}
            picture={picture}
            onTouch={() => setFieldsSaved(false)}
          />
        ))}
        <ListingFields type={type} form={form} verified={business?.verified} />
        {creation && <LegalLinks />}
      </Body>
      {sent ? (
        <PictureFooter picture={sent} onRetry={saveNext} />
      ) : (
        <SaveFooter
          write={state}
          invalid={unreadable || Object.keys(form.formState.errors).length > 0}
          busy={fieldsSaved && preparing}
          onSave={save}
        />
      )}
    </>
  );
}
