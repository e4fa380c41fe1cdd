export default {
  errors: {
    unexpected: 'Något gick fel. Det du har sparat finns kvar. Försök igen.',
    timeout: 'Det tog för lång tid. Försök igen.',
    disk_full: 'Det får inte plats i telefonen. Frigör lite utrymme och försök igen.',
    database_too_new:
      'Dagboken har sparats med en nyare version av Minnebo. Uppdatera appen för att öppna den. Inget har ändrats.',
    not_found: 'Det här finns inte längre i dagboken.',
    still_shared: 'Familjen kan fortfarande se det här. Nu kan bara dagbokens ägare dölja det.',
    journal_account_required: 'Logga in på dagbokens konto först.',
    name_required: 'Skriv ett namn.',
    title_required: 'Skriv en rubrik.',
    date_invalid: 'Välj ett giltigt datum.',
    date_in_future: 'Datumet kan inte ligga i framtiden.',
    date_before_birth: 'Datumet kan inte ligga före födelsedatumet, {{birthDate, longDate}}.',
    birth_date_after_memory:
      'Födelsedatumet kan inte ligga efter det tidigaste minnet, {{date, longDate}}.',
    birth_date_after_memory_deleted:
      'Ett minne från den {{date, longDate}} ligger i Senast raderade under Inställningar. Radera det permanent där, eller återställ det och ändra datumet.',
    media_required_photo: 'Lägg till ett foto, eller välj Text för att bara spara ord.',
    media_required_video: 'Lägg till en video först.',
    media_required_voice: 'Gör en inspelning först.',
    media_required_occasion: 'Lägg till minst ett foto, en video eller en inspelning.',
    media_too_large: 'Filen är större än 2 GB och kan inte läggas till.',
    media_unreadable_photo: 'Fotot gick inte att läsa. Prova ett annat.',
    media_unreadable_video: 'Videon gick inte att läsa. Prova en annan.',
    media_unreadable_audio: 'Inspelningen gick inte att läsa. Spela in den igen.',
    media_unreadable_library:
      'Det du valde gick inte att hämta från biblioteket. Kontrollera att det går att öppna i din bildapp och försök igen.',
    media_unreadable_offline:
      'Det du valde gick inte att hämta från biblioteket. Om det ligger i molnet, kontrollera anslutningen och försök igen.',
    video_unsupported:
      'Videon lades inte till, eftersom Minnebo inte kan ta bort platsuppgifter från den. Spara om den som en MP4- eller MOV-fil och försök igen.',
    picker_busy:
      'Telefonen hämtar fortfarande det du valde förra gången. Vänta en stund och försök igen, eller starta om Minnebo.',
    picker_failed_library:
      'Biblioteket svarade inte. Försök igen, och starta om Minnebo om det inte hjälper.',
    picker_failed_camera:
      'Kameran svarade inte. Försök igen, och starta om Minnebo om det inte hjälper.',
    permission_denied_storage:
      'På den här telefonen behöver Minnebo åtkomst till lagringen för att ta foton. Du kan tillåta det i telefonens inställningar, eller välja ett foto från biblioteket.',
    permission_denied_camera:
      'Minnebo behöver kameran för att ta foton och filma. Du kan tillåta det i telefonens inställningar, eller skriva ner minnet i stället.',
    permission_denied_microphone:
      'Minnebo behöver mikrofonen för att spela in ljud. Du kan tillåta det i telefonens inställningar, eller skriva ner minnet i stället.',
    limit_exceeded_children: 'Du kan föra dagbok för upp till {{maximum}} barn.',
    limit_exceeded_photos: 'Ett minne rymmer upp till {{maximum}} foton.',
    limit_exceeded_mediaItems:
      'Ett minne rymmer upp till {{maximum}} foton, videor och inspelningar.',
    limit_exceeded_videoDurationSec:
      'Videon är längre än {{maximum}} sekunder. Korta den i din bildapp och försök igen.',
    limit_exceeded_voiceMemories: 'Ett barn kan ha upp till {{maximum}} röstminnen.',
    limit_exceeded_members: 'Ett barns dagbok kan delas med upp till {{maximum}} personer.',
    owner_premium_required: 'Till det här behövs Premium, som bara dagbokens ägare kan skaffa.',
    owner_premium_required_photos: 'Utan Premium har dagboken plats för ett foto per minne.',
    owner_premium_required_videoDurationSec:
      'Utan Premium har dagboken plats för videor på upp till {{maximum}} sekunder.',
    owner_premium_required_voiceMemories:
      'Utan Premium har dagboken plats för {{maximum}} röstminnen per barn.',
  },
};
