import PhotographScene from '../../../assets/illustrations/guidance/photograph.svg';
import CameraDeniedScene from '../../../assets/illustrations/states/camera-denied.svg';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ProfileFrame } from '../../../components/profile/ProfileFrame';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useServices } from '../../../providers/services';
import { useTranslator } from '../../../providers/translator';
import { useSubtest } from '../subtestContext';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { usePitPhotoPicker } from './usePitPhotoPicker';

export function PhotoStep({ onDone }) {
  const { links, logError } = useServices();
  const { t } = useTranslator();
  const { photo } = useSubtest().values;
  const picker = usePitPhotoPicker(onDone);
  const { camera: isCameraDenied, gallery: isGalleryDenied } = picker.deniedSources;
  const isBlocked = isCameraDenied && isGalleryDenied && !photo;
  useAnnouncement(isBlocked && t('structure.bothDeniedMessage'));

  const settingsButton = (
    <Button
      variant={isBlocked ? 'filled' : 'outlined'}
      icon="cog"
      label={t('common.openSettings')}
      onPress={() => links.openAppSettings().catch(logError)}
    />
  );
  const notices = (
    <>
      {picker.status === 'failed' && <Notice isError message={t('structure.photoFailed')} />}
      {(isCameraDenied || isGalleryDenied) && (
        <Notice
          isError
          message={t(isCameraDenied ? 'structure.cameraDenied' : 'structure.galleryDenied')}
        >
          {settingsButton}
        </Notice>
      )}
    </>
  );

  if (isBlocked) {
    return (
      <ScrollContent footer={settingsButton}>
        <EmptyState
          illustration={CameraDeniedScene}
          title={t('structure.bothDeniedTitle')}
          message={t('structure.bothDeniedMessage')}
        >
          <PhotoSourceButtons picker={picker} />
        </EmptyState>
      </ScrollContent>
    );
  }

  if (!photo) {
    return (
      <ScrollContent
        footer={
          <PhotoSourceButtons picker={picker} mainSource={isCameraDenied ? 'gallery' : 'camera'} />
        }
      >
        {notices}
        <EmptyState
          illustration={PhotographScene}
          shape="step"
          title={t('structure.photoTitle')}
          message={t('structure.photoMessage')}
        />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent
      footer={
        <Button
          label={t('structure.stages.lines')}
          disabled={picker.status === 'storing'}
          onPress={onDone}
        />
      }
    >
      {notices}
      <PhotoSourceButtons picker={picker} />
      <Notice message={t('structure.replaceNote')} />
      <ProfileFrame photo={photo} lines={[]} />
    </ScrollContent>
  );
}
