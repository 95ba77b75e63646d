<h1>Terms of use</h1>
<h2>Information, not advice</h2>
<p>Kurso's results are for information only. Rates may be inaccurate or outdated, and your bank or exchange office may use different ones. Check the amount before you pay. Nothing in Kurso is financial advice.</p>
<h2>Rates and alerts</h2>
<p>Rate timing, chart coverage and the delivery of alerts depend on your connection and on the data available. An alert may arrive late or not at all.</p>
<h2>Premium</h2>
<p>The app store bills your subscription and renews it automatically unless you cancel at least 24 hours before the period ends. You manage cancellations and refunds in your store account. A Family plan is shared through the store's family sharing. When Premium ends, your records are kept.</p>
<h2>Your records</h2>
<p>Your portfolios exist only on your device, and we cannot restore them. Export them to keep a backup.</p>
