export default {
  premium: {
    title: 'Minnebo Premium',
    yourPlan: 'Ditt abonnemang',
    status: {
      free: { title: 'Gratis', subtitle: 'Se vad du får med Premium' },
      premium: {
        title: 'Premium',
        subtitle: 'Gäller till {{date, longDate}}',
        subtitle_monthly: 'Per månad, gäller till {{date, longDate}}',
        subtitle_annual: 'Per år, gäller till {{date, longDate}}',
      },
      lapsed: {
        title: 'Gratis',
        subtitle: 'Premium upphörde den {{date, longDate}}. Allt du har sparat finns kvar.',
      },
    },
    coverage: {
      byOthers: '{{name, possessive}} dagbok har Premium genom {{names}}.',
      byUser: 'Ditt Premium gäller för alla ägare av {{name, possessive}} dagbok.',
      none: 'Det räcker att en av ägarna till {{name, possessive}} dagbok har Premium.',
      ownersOnly: 'Bara en ägare kan ge {{name, possessive}} dagbok Premium.',
      purchase: 'Ett köp ger Premium för {{names}} och plats för fler egna barn.',
      noPurchase: 'Ett köp gör bara skillnad för dagböcker som du startar själv.',
    },
    reasons: {
      children: 'Gratisversionen har plats för ett barn.',
      photos: 'Gratisversionen tillåter ett foto per minne.',
      videoDurationSec: 'Videon är längre än gratisversionens {{videoDurationSec}} sekunder.',
      voiceMemories: 'Gratisversionen har plats för {{voiceMemories}} röstminnen per barn.',
      members: 'Med gratisversionen kan du bjuda in en familjemedlem.',
      occasions: 'En händelse samlar foton, videor och ljud i ett minne. Det ingår i Premium.',
      onThisDay: 'Den här dagen ingår i Premium.',
      customMilestones: 'Egna milstolpar ingår i Premium.',
      recaps: 'Återblickar ingår i Premium.',
      yearbooks: 'Årsböcker ingår i Premium.',
      letters: 'Brev ingår i Premium.',
    },
    benefits: {
      media: 'Händelser och {{photos}} foton per minne',
      recordings: 'Videor på {{videoDurationMin}} minuter och {{voiceMemories}} röstminnen',
      stories: 'Återblickar, årsböcker och Den här dagen',
      letters: 'Brev till framtiden och egna milstolpar',
      family: 'Upp till {{children}} barn och {{members}} familjemedlemmar',
    },
    products: { monthly: 'Per månad · {{priceText}}', annual: 'Per år · {{priceText}}' },
    restore: 'Återställ köp',
    checkAccount: 'Se om mitt konto har Premium',
    signInHint: 'Du loggar in först, men synk slås inte på.',
    activeSubscription:
      'Premium gäller till den {{date, longDate}}. Du ändrar eller avslutar prenumerationen i appbutiken där du köpte den.',
    nothingToRestore: 'Ingen aktiv prenumeration hittades.',
    activated: 'Premium är aktivt',
    storeUnavailable: 'Det går inte att göra köp i den här versionen av Minnebo.',
    terms: 'Förnyas tills du avslutar i appbutiken. Allt du sparar finns kvar om Premium upphör.',
  },
  errors: {
    store_failed: 'Något gick fel i appbutiken. Försök igen.',
    purchase_unverified:
      'Köpet gick igenom, men Minnebo har inte kunnat bekräfta det än. Appen försöker igen nästa gång du öppnar den, så du behöver inte köpa på nytt.',
    invalid_receipt:
      'Köpet kunde inte bekräftas. Det kan höra till ett annat Minnebo-konto. Logga i så fall in med den e-postadressen.',
  },
};
