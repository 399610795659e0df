// These pages describe what the software does. Change them when that changes.

const PRIVACY = [
  {
    heading: "What is kept about you",
    paragraphs: [
      "Your email, a scrambled form of your password, your display name and your portrait. With social sign-in: your id at that provider, and your email if the provider has verified it. If you sat down with only a name, there is no email or password, and you are deleted after a day unless you have a strip or a seat.",
      "The booths that you sit in, with your locked cuts, your voice tags and the strips made from them. Each photo is uploaded as soon as you take or choose it, so that locking is quick; those that you don't lock are deleted. Location and other camera data are removed from every picture.",
      "When the booth's look has a backdrop, the operator's own server cuts you out of each photo. It finds only your outline, and sends the photo to no other service.",
      "Your Emulsion, additions and purchases, the parties that you host, sit down at or are barred from, the people that you block and the reports that you send. Card details never reach this service.",
    ],
  },
  {
    heading: "Who sees it",
    paragraphs: [
      "People in your booth see your name, portrait and locked cut, and hear your voice tag. While a Lobby booth waits, everyone signed in sees its host, and can take a seat.",
      "In a Private booth you can press “Show me live”. Small, silent pictures from your camera, and then your shot, go through the server to whoever sits in that booth, also to friends who sit down later. Pressed after a shot, it shows that shot to those who were there for it. The pictures stop when you press “Hide me”, leave the booth or switch to another app. Neither the server nor the app stores them.",
      "Live pictures show your room, even in a booth with a backdrop. A cut that you lock with a backdrop does not.",
      "A private strip is for its members only. Any member can show it in the Archive, where everyone signed in can see it with its members' names, portraits and voice tags. Whoever can see a strip can save a copy, and a copy can't be called back.",
      "At a party you may be seated with guests whom you don't know. They see what anyone in your booth sees, live pictures too if you press “Show me live”. The party's organiser sees your name, your portrait and when you came.",
      "A party's strip starts as shown at the party, and never goes to the Archive. Its pictures are on the party's screen, for anyone in the room or with the screen's link. The organiser sees it with its names and voice tags, and can download it. Any member can make it private, which takes it off the screen and out of later downloads.",
      "Other users never see your email. The operator has access to everything that the server stores.",
    ],
  },
  {
    heading: "What this software does not do",
    paragraphs: [
      "It has no advertising, analytics, tracking or face recognition. The app talks only to the operator's server, and to a sign-in provider or app store when you choose to use one. The only mail is a reset link that you ask for.",
      "When the app meets an error that it did not expect, it sends the operator's server a report for its log: the error, where in the app's code it happened, and whether you use iOS, Android or a browser. It is not tied to your account, and names, invite codes and sign-in tokens are removed from it.",
      "Your network address is used to limit repeated tries, in a scrambled form that is dropped within about an hour. One from which you sign in with a password is kept that way for 90 days, so that a stranger's guesses can't lock you out. The operator's own hosting may keep logs besides.",
    ],
  },
  {
    heading: "On your device",
    paragraphs: [
      "The app keeps your sign-in, and the strips that you have looked at, so that they open offline. Signing out removes both.",
      "If you sat down with only a name in a browser, the server sets two cookies, so that you can still reach your strips if the browser drops what the app has stored. They last 400 days from your last visit, do nothing else, and stop working when you sign out or make an account. This software sets no others.",
      "The camera is used only for your own mirror, your cuts, your portrait and, after “Show me live”, the live pictures that your booth sees. The microphone is used only for voice tags, and the photo library for the photos that you choose and the strips that you save.",
    ],
  },
  {
    heading: "Removing it",
    paragraphs: [
      "Your account and strips are kept until you remove them. “Remove my cut” on a strip blanks your picture and deletes your voice tag there.",
      "“Delete my account” in Atelier does that in every strip, and deletes everything listed above. Your friends keep their own cuts, and the guests of your parties keep their strips, private. Only marks that name nobody remain: the random id in booths that you hosted, and one for each payment, so that it can't be used twice. One more is kept for a week, so that the app can learn that the deletion worked. The operator's backups hold older copies until the operator deletes them.",
    ],
  },
];

const TERMS = [
  {
    heading: "Your pictures",
    paragraphs: [
      "Your cuts and voice tags stay yours. By locking a cut you let the operator store it, put it in the strip and show it as Privacy describes.",
      "A strip is shared by its members. Each can save it, share it and change whether it is shown, in the Archive or at its party, and each can take their own cut out.",
    ],
  },
  {
    heading: "What is not allowed",
    paragraphs: [
      "Use only pictures and sound that you have the right to use, of people who agree to it. Nothing illegal, sexual, hateful or threatening is allowed, nor harassing people or posing as someone else.",
      "The operator can take a strip down and suspend or delete an account that breaks these rules.",
    ],
  },
  {
    heading: "Emulsion",
    paragraphs: [
      "Emulsion buys frame styles and stickers in this app and nothing else. It can't be moved to another account or turned into money, and it is lost when your account is deleted.",
      "Packs are paid for through your app store, whose refund rules apply. A pack marked “Test purchase” costs nothing.",
    ],
  },
  {
    heading: "The service",
    paragraphs: [
      "It is offered as it is, and may be interrupted or end, so save the strips that you care about. Nothing here limits the rights that the law gives you.",
      "The app is built from open-source libraries. Their licences are at /licences.txt on this service's address.",
    ],
  },
];

const SUPPORT = [
  {
    heading: "My code doesn't work",
    paragraphs: [
      "A code has six letters and digits, and never 0, O, 1 or I. A booth that has not filled in 30 minutes closes, so ask your friend to open another.",
    ],
  },
  {
    heading: "The camera doesn't start",
    paragraphs: [
      "Allow the camera in your phone's or browser's settings, and close other apps that use it. You can always choose a photo from your library instead.",
    ],
  },
  {
    heading: "I lost my connection during a shoot",
    paragraphs: [
      "Your seat is held for 90 seconds. Open the app again and it takes you back to the booth.",
    ],
  },
  {
    heading: "I forgot my password",
    paragraphs: [
      "Choose “Forgot password?” on Sign in. If this server sends no mail, the operator can give you a reset link.",
    ],
  },
  {
    heading: "I paid, but got no Emulsion",
    paragraphs: [
      "The app keeps the receipt and sends it again whenever it connects. If the balance has not changed after that, send the operator your store's receipt.",
    ],
  },
  {
    heading: "A strip or a person is a problem",
    paragraphs: [
      "Open the strip to report it, to report or block one of its members, or to remove your own cut. Reports go to the operator. People that you block can't share a booth with you.",
    ],
  },
];

export const LEGAL_PAGES = [
  {
    page: "privacy",
    title: "Privacy",
    icon: "shield-checkmark-outline",
    sections: PRIVACY,
  },
  {
    page: "terms",
    title: "Terms",
    icon: "document-text-outline",
    sections: TERMS,
  },
  {
    page: "support",
    title: "Support",
    icon: "help-circle-outline",
    sections: SUPPORT,
  },
] as const;
