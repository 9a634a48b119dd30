export const errors = {
  en: {
    saveTitle: 'Could not save',
    saveMessage: 'What you entered is still on the screen. Try again.',
    storageFullMessage:
      'The phone’s storage is full. What you entered is still on the screen: free some space and try again.',
    draftMessage: 'Your latest changes are not saved yet. The phone’s storage may be full.',
    readTitle: 'Could not show this',
    readMessage: 'Your data could not be read just now. Nothing has been changed.',
    missingTitle: 'No longer here',
    missingMessage: 'This has been deleted. Go back to see what is saved.',
    faults: {
      render: {
        title: 'Something went wrong',
        message: 'Your fields and tests are saved. Start again from the list of fields.',
      },
      open: {
        title: 'Your data could not be opened',
        message:
          'Nothing has been deleted. Check that the phone has free storage, then try again. Do not uninstall the app: that removes your data.',
      },
      newer: {
        title: 'Update Spadtag',
        message:
          'Your data was saved by a newer version of Spadtag, and nothing has been deleted. Update the app to open it.',
      },
    },
  },
  sv: {
    saveTitle: 'Det gick inte att spara',
    saveMessage: 'Det du har fyllt i finns kvar på skärmen. Försök igen.',
    storageFullMessage:
      'Telefonens lagring är full. Det du har fyllt i finns kvar på skärmen: frigör utrymme och försök igen.',
    draftMessage: 'Dina senaste ändringar är inte sparade än. Telefonens lagring kan vara full.',
    readTitle: 'Det här gick inte att visa',
    readMessage: 'Dina uppgifter gick inte att läsa just nu. Inget har ändrats.',
    missingTitle: 'Finns inte längre',
    missingMessage: 'Det här har tagits bort. Gå tillbaka för att se vad som är sparat.',
    faults: {
      render: {
        title: 'Något gick fel',
        message: 'Dina skiften och tester är sparade. Börja om från listan över skiften.',
      },
      open: {
        title: 'Dina uppgifter gick inte att öppna',
        message:
          'Inget har tagits bort. Kontrollera att telefonen har ledigt utrymme och försök igen. Avinstallera inte appen, för då försvinner dina uppgifter.',
      },
      newer: {
        title: 'Uppdatera Spadtag',
        message:
          'Dina uppgifter är sparade med en nyare version av Spadtag, och inget har tagits bort. Uppdatera appen för att öppna dem.',
      },
    },
  },
};
