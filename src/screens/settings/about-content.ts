import type { IconName } from '@/ui/Icon';

interface AboutSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

export const PRIVACY_SECTIONS: AboutSection[] = [
  {
    icon: 'folder-outline',
    title: 'What we keep',
    paragraphs: [
      'Your name, email, phone number, lessons and reviews. For learners, also pickup places, progress and whether you have a provisional licence. For instructors, also your listing, base postcode, diary and badge.',
      'We use them only to arrange lessons. There are no adverts and no tracking.',
    ],
  },
  {
    icon: 'school-outline',
    title: 'What instructors see of learners',
    paragraphs: [
      'With a request: your name, your note, whether you have a licence, the first half of your postcode and a rough distance.',
      'Your address and phone number are shared only while a lesson is booked. They never appear in an email or a notification. Reviews show your first name only.',
    ],
  },
  {
    icon: 'car-sport-outline',
    title: 'What learners see of instructors',
    paragraphs: [
      'Your listing, reviews, free times and rough position, and your phone number while a lesson is booked.',
      'They never see your base postcode, email or badge photo. Our staff look at the photo to check your badge.',
    ],
  },
  {
    icon: 'navigate-outline',
    title: 'Your location',
    paragraphs: [
      'We ask for it only when you tap “Near me”, and use it only for that search. The map comes from Google, which sees the area you look at.',
    ],
  },
  {
    icon: 'trash-outline',
    title: 'Leaving',
    paragraphs: [
      'You can delete your account in Settings at any time. Your details are erased, and past lessons stay in the other person’s history without your name.',
    ],
  },
];

export const DATA_CREDITS = [
  'Contains Ordnance Survey data © Crown copyright and database right 2026.',
  'Contains Royal Mail data © Royal Mail copyright and database right 2026.',
  'Contains National Statistics data © Crown copyright and database right 2026.',
  'Postcodes are used under the Open Government Licence v3.0.',
  'Town names are from GeoNames, under CC BY 4.0.',
];
