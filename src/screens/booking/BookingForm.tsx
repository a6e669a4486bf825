import { createBookingBodySchema, getFirstName, LIMITS, MINUTE_MS } from '@kerbside/core';
import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { useBookingRequest } from '@/api/booking-requests';
import { useBookings } from '@/api/bookings';
import { useServerNow } from '@/api/server-clock';
import { QueryState } from '@/components/QueryState';
import { DiscardGuard } from '@/navigation/DiscardGuard';
import { GEARBOX_OPTIONS } from '@/screens/instructor/instructor-options';
import { SlotPicker } from '@/screens/slots/SlotPicker';
import { SlotPickerSkeleton } from '@/screens/slots/SlotPickerSkeleton';
import { space } from '@/theme/tokens';
import { Field } from '@/ui/Field';
import type { ScrollHandle } from '@/ui/FormScrollView';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Segments } from '@/ui/Segments';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';

import { findBookingProblem } from './booking-problem';
import { BookingFooter } from './BookingFooter';
import { BookingTerms } from './BookingTerms';
import { LearnerNotices } from './LearnerNotices';
import { LengthPicker } from './LengthPicker';
import { PaymentPicker } from './PaymentPicker';
import { PickupCard } from './PickupCard';
import { PickupSheet } from './PickupSheet';
import { useBookingDraft, type BookingChoices, type DraftSources } from './use-booking-draft';
import { useRequestFeedback } from './use-request-feedback';
import type { SlotsByDuration } from './use-slots-by-duration';

export const BOOKING_TITLE = 'Book a lesson';

const { gearbox: gearboxSchema, note: noteSchema } = createBookingBodySchema.shape;

interface BookingFormProps extends DraftSources {
  slots: SlotsByDuration;
  onBack: () => void;
}

export function BookingForm({ slots, onBack, ...sources }: BookingFormProps): ReactNode {
  const { instructor, places, packages } = sources;
  const [draft, updateChoices] = useBookingDraft(sources);
  const request = useBookingRequest();
  const { data: bookings = [] } = useBookings();
  const now = useServerNow(MINUTE_MS);
  const scrollRef = useRef<ScrollHandle>(null);
  const gearboxRef = useRef<View>(null);
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);
  useRequestFeedback(request, instructor.name);

  const { startAt, durationMin, place, gearbox, note } = draft;
  const isSubmitted = request.isSending || request.booking !== null;
  const gearboxError = gearboxSchema.unwrap().safeParse(gearbox).error?.issues[0]?.message;
  const noteError = noteSchema.safeParse(note).error?.issues[0]?.message;

  function changeChoices(changes: Partial<BookingChoices>): void {
    if (isSubmitted) return;
    request.clearError();
    updateChoices(changes);
  }

  function submitRequest(): void {
    setSubmitCount(submitCount + 1);
    if (request.unconfirmedBody) {
      request.sendRequest(request.unconfirmedBody);
    } else if (gearboxError) {
      gearboxRef.current?.measure((_x, y) => scrollRef.current?.scrollTo({ y: y - space.md }));
    } else if (noteError) {
      scrollRef.current?.scrollToEnd();
    } else if (!place) {
      setIsChoosingPlace(true);
    } else if (startAt) {
      request.sendRequest({
        ...draft.payment,
        instructorId: instructor.id,
        placeId: place.id,
        expectedPricePence: draft.totalPence,
        startAt,
        durationMin,
        gearbox,
        note,
      });
    }
  }

  return (
    <Screen
      title={BOOKING_TITLE}
      subtitle={`with ${instructor.name}`}
      onBack={onBack}
      scrollRef={scrollRef}
      footer={
        <BookingFooter
          draft={draft}
          problem={findBookingProblem({ draft, slots, request, bookings, now })}
          starts={slots[durationMin].data ?? []}
          isSending={isSubmitted}
          onChange={changeChoices}
          onSubmit={submitRequest}
        />
      }
    >
      <LearnerNotices hasPlace={place !== undefined} onAddPlace={() => setIsChoosingPlace(true)} />
      <PaymentPicker
        instructor={instructor}
        packages={packages}
        draft={draft}
        onChange={(payment) => changeChoices({ payment })}
      />
      <LengthPicker
        instructor={instructor}
        draft={draft}
        onChange={(value) => changeChoices({ durationMin: value })}
      />
      {instructor.gearbox === 'both' && (
        <Stack gap="xs" ref={gearboxRef} collapsable={false}>
          <SectionHeader title="Gearbox" />
          <Field error={submitCount > 0 ? gearboxError : undefined} submitCount={submitCount}>
            <Segments
              role="radiogroup"
              label="Gearbox"
              options={GEARBOX_OPTIONS}
              value={gearbox}
              onChange={(value) => changeChoices({ gearbox: value })}
            />
          </Field>
        </Stack>
      )}
      <QueryState query={slots[durationMin]} skeleton={<SlotPickerSkeleton />}>
        {(starts) => (
          <SlotPicker
            starts={starts}
            value={startAt}
            onChange={(value) => changeChoices({ startAt: value })}
          />
        )}
      </QueryState>
      {place && <PickupCard place={place} onPress={() => setIsChoosingPlace(true)} />}
      <BookingTerms instructor={instructor} draft={draft} />
      <TextField
        label={`Note for ${getFirstName(instructor.name)} (optional)`}
        placeholder="How much you’ve driven, or what you’d like to practise"
        value={note}
        onChangeText={(value) => changeChoices({ note: value })}
        error={noteError}
        submitCount={submitCount}
        characterLimit={LIMITS.requestNoteLength}
        multiline
      />
      <DiscardGuard isDirty={note.trim() !== '' && !isSubmitted} />
      {isChoosingPlace && (
        <PickupSheet
          places={places}
          selectedId={place?.id}
          onSelect={(value) => changeChoices({ place: value })}
          onClose={() => setIsChoosingPlace(false)}
        />
      )}
    </Screen>
  );
}
