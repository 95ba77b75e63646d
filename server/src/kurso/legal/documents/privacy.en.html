<h1>Privacy policy</h1>
<p>Kurso has no accounts. We never ask for your name, e-mail address or phone number.</p>
<h2>What stays on your device</h2>
<p>Your portfolios, the amounts you convert, your photos and your voice never reach our server. Prices and speech are recognized on the device.</p>
<h2>What our server stores</h2>
<ul>
<li>A hash of a random identifier that the app creates when you install it.</li>
<li>If you use alerts: the alerts, your language, your time zone and your device's notification token. Notifications travel through Apple's or Google's notification service. The record of each notification is deleted after 14 days.</li>
<li>If you subscribe: the plan, its expiry date and the store's transaction number. We never see your payment details.</li>
<li>If you allow usage data: which features were used and when. It never includes amounts, and is deleted after 90 days.</li>
</ul>
<p>To limit abuse, we keep your network address for up to two hours after the app first saves something on our server or checks a subscription. It is not linked to your installation. We also count how often each installation saves changes, and keep that count no longer. We show no ads and sell no data.</p>
<h2>Your choices</h2>
<p>You can turn usage data off in Settings at any time. “Delete my data from the server”, also in Settings, immediately erases your identifier, alerts, notification details and usage data. Until then we keep them, except where a period is given above. The record of a subscription stays, no longer linked to your installation, so that we can recognize renewals and refunds.</p>
