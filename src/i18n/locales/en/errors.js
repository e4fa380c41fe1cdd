export default {
  errors: {
    unexpected: 'Something went wrong. What you have saved is safe. Please try again.',
    timeout: 'This took too long. Please try again.',
    disk_full: 'There is not enough space on this phone. Free up some space and try again.',
    database_too_new:
      'This journal was saved by a newer version of Minnebo. Update the app to open it. Nothing has been changed.',
    not_found: 'This is no longer in the journal.',
    still_shared: 'The family can still see this. Only the journal’s owner can hide it now.',
    journal_account_required: 'Sign in to this journal’s account first.',
    name_required: 'Enter a name.',
    title_required: 'Enter a title.',
    date_invalid: 'Choose a valid date.',
    date_in_future: 'The date cannot be in the future.',
    date_before_birth: 'The date cannot be before the birth date, {{birthDate, longDate}}.',
    birth_date_after_memory:
      'The birth date cannot be after the earliest memory, {{date, longDate}}.',
    birth_date_after_memory_deleted:
      'A memory from {{date, longDate}} is in Recently deleted, under Settings. Delete it there for good, or restore it and change its date.',
    media_required_photo: 'Add a photo, or choose Text to save only words.',
    media_required_video: 'Add a video first.',
    media_required_voice: 'Make a recording first.',
    media_required_occasion: 'Add at least one photo, video or recording.',
    media_too_large: 'This file is larger than 2 GB and cannot be added.',
    media_unreadable_photo: 'This photo could not be read. Try another one.',
    media_unreadable_video: 'This video could not be read. Try another one.',
    media_unreadable_audio: 'The recording could not be read. Please record it again.',
    media_unreadable_library:
      'This could not be read from your library. Check that it opens in your photo app, and try again.',
    media_unreadable_offline:
      'This could not be read from your library. If it is stored in the cloud, check your connection and try again.',
    video_unsupported:
      'This video was not added, because Minnebo cannot remove the location from it. Save it as a new MP4 or MOV file and try again.',
    picker_busy:
      'Your phone is still fetching what you chose before. Wait a moment and try again, or restart Minnebo.',
    picker_failed_library:
      'Your library did not respond. Try again, and restart Minnebo if that does not help.',
    picker_failed_camera:
      'The camera did not respond. Try again, and restart Minnebo if that does not help.',
    permission_denied_storage:
      'On this phone, Minnebo needs storage access to take a photo. You can allow it in your phone’s settings, or choose a photo from your library.',
    permission_denied_camera:
      'Minnebo needs the camera to take photos and videos. You can allow it in your phone’s settings, or write the memory instead.',
    permission_denied_microphone:
      'Minnebo needs the microphone to record sound. You can allow it in your phone’s settings, or write the memory instead.',
    limit_exceeded_children: 'You can keep journals for up to {{maximum}} children.',
    limit_exceeded_photos: 'A memory can hold up to {{maximum}} photos.',
    limit_exceeded_mediaItems: 'A memory can hold up to {{maximum}} photos, videos and recordings.',
    limit_exceeded_videoDurationSec:
      'This video is longer than {{maximum}} seconds. Trim it in your photo app and try again.',
    limit_exceeded_voiceMemories: 'A child can have up to {{maximum}} voice memories.',
    limit_exceeded_members: 'A child’s journal can be shared with up to {{maximum}} people.',
    owner_premium_required: 'This needs Premium, which only the journal’s owner can get.',
    owner_premium_required_photos:
      'Without Premium, this journal has room for one photo per memory.',
    owner_premium_required_videoDurationSec:
      'Without Premium, this journal has room for videos of up to {{maximum}} seconds.',
    owner_premium_required_voiceMemories:
      'Without Premium, this journal has room for {{maximum}} voice memories per child.',
  },
};
