const escaped = (text: string): string => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export const privacyPage = (contact: string | undefined): string => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Golf Tracker</title>
<style>
  html { color-scheme: light dark; font: 1.05rem/1.5 system-ui, sans-serif }
  main { max-width: 36rem; margin: auto; padding: 0 .5rem 2rem; overflow-wrap: anywhere }
</style>
<main>
<h1>Privacy</h1>
<p>Golf Tournament Tracker has no adverts and does not track you. What you enter is kept on your phone and on this
server. Whoever runs the server is responsible for it.
${contact ? `Their contact: ${escaped(contact)}` : 'Your organiser knows who that is.'}</p>

<h2>What this server keeps</h2>
<ul>
<li>Your name and handicap index.
<li>Your e-mail address and a hash of your password, or the id that Apple gives you for this app.
<li>The groups, players’ names, courses, rounds and scores that you enter, with when you entered them.
<li>Whether you said In or Out for a round, which its group sees.
<li>Random ids for the phones and browsers that you sign in on.
<li>For a short time, a count of the calls and sign-in attempts from each network address.
</ul>
<p>“Download my data”, in Settings, gives you a copy of your profile, groups, courses and rounds.</p>

<h2>Who sees it</h2>
<p>The members of your groups see your name, handicap and scores there, and can share the results. Every user sees the
courses that you add. No other player sees your e-mail address. Whoever runs the server can read all that it keeps.</p>
<p>An admin can share links to a round or a trip. Anyone who has one sees its names, handicaps and scores, with no
account, until the link is withdrawn or play has been over for a week.</p>

<h2>What stays on your phone</h2>
<p>A contact that you pick only addresses an invite, which you send yourself. The camera only reads a QR code.
Neither contacts nor pictures are stored or sent to the server.</p>

<h2>Deleting your account</h2>
<p>Open Settings, in the app or <a href="/account">on the web</a>, and choose “Delete account”. Your profile, sign-in
details and own rounds are deleted at once. Your groups keep their results, with you as “Former player”, and the
courses that you added stay. Recent changes stay for a month, encrypted, on the server and on your groups’ phones.
If you took over a name that an admin had typed, the group keeps that name, so that a false claim can be undone.
Backups hold older data until whoever runs the server deletes them.</p>
</main>
</html>`;
