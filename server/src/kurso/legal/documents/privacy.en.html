<h1>Privacy policy</h1>
<p>Kurso has no accounts. We never ask for your name, e-mail address or phone number.</p>
<h2>What stays on your device</h2>
<p>Your portfolios, the amounts you convert, your photos and your voice never reach our server. Prices and speech are recognized on the device.</p>
<h2>What our server stores</h2>
<ul>
<li>A hash of a random identifier that the app creates when you install it.</li>
<li>If you use alerts: the alerts, your language, your time zone and your device's notification token. Notifications travel through Apple's or Google's notification service.</li>
<li>If you subscribe: the plan, its expiry date and the store's transaction number. We never see your payment details.</li>
<li>If you allow usage data: which features were used and when. It never includes amounts.</li>
</ul>
<p>Your network address is used briefly to limit abuse. We show no ads and sell no data.</p>
<h2>Your choices</h2>
<p>You can turn usage data off in Settings at any time. “Delete my data from the server”, also in Settings, immediately erases everything linked to your installation.</p>
