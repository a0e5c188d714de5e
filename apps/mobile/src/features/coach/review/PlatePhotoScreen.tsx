import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../../api/createApiClient';
import { EmptyState } from '../../../components/EmptyState';
import { FailureCard } from '../../../components/FailureCard';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { SectionFootnote, SectionHeader } from '../../../components/SectionHeader';
import { FoodSkeletons, type MealSlot, ProposedFoodEditor, TypeInsteadButton } from '../../food';
import { Photo } from '../../photos';
import { describeSendError } from '../sending/describeSendError';
import { useSendMessage } from '../sending/useSendMessage';

type PlatePhotoParams = {
  photoId: string;
  slot: MealSlot;
  /** Returns to Add food, whose plate is not empty, instead of to the tabs. */
  returnsToPlate?: boolean;
};

/** Sends the photo as a chat message, so closing this screen loses neither it nor its estimate. */
export function PlatePhotoScreen({ route }: StaticScreenProps<PlatePhotoParams>): ReactNode {
  const { photoId, slot, returnsToPlate } = route.params;
  const navigation = useNavigation();
  const { sendMessage, reply, error } = useSendMessage();
  const card = reply?.cards.find((candidate) => candidate.kind === 'food');
  const photo = <Photo photoId={photoId} style={styles.photo} />;

  function sendPhoto(): void {
    if (!sendMessage({ id: photoId, text: '', photoId })) navigation.goBack();
  }

  const sendPhotoOnOpen = useEffectEvent(sendPhoto);
  useEffect(() => sendPhotoOnOpen(), []);

  function leaveScreen(): void {
    if (!navigation.isFocused()) return;
    navigation.dispatch(
      returnsToPlate ? StackActions.popTo('AddFood', slot) : StackActions.popToTop(),
    );
  }

  if (card) {
    return (
      <ProposedFoodEditor card={card} initialSlot={slot} onAccepted={leaveScreen}>
        {photo}
      </ProposedFoodEditor>
    );
  }

  const isEstimating = !reply && !error;
  return (
    <Screen
      header={<NavigationBar title="Plate photo" dismissIcon="close" />}
      footer={!isEstimating && <TypeInsteadButton slot={slot} />}
    >
      {photo}
      {isEstimating && (
        <>
          <SectionHeader title="Looking at your plate…" />
          <FoodSkeletons />
        </>
      )}
      {error && (
        <>
          <FailureCard {...describeSendError(getErrorCode(error))} onRetry={sendPhoto} />
          <SectionFootnote>You can close this. The photo waits for you in Coach.</SectionFootnote>
        </>
      )}
      {reply && <EmptyState title="No food found" message={reply.text} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 9 } });
