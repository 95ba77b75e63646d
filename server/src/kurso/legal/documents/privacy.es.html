<h1>Política de privacidad</h1>
<p>Kurso no tiene cuentas. Nunca te pedimos tu nombre, correo ni teléfono.</p>
<h2>Lo que se queda en tu dispositivo</h2>
<p>Tus carteras, los importes que conviertes, tus fotos y tu voz nunca llegan a nuestro servidor. Los precios y la voz se reconocen en el dispositivo.</p>
<h2>Lo que guarda nuestro servidor</h2>
<ul>
<li>El hash de un identificador aleatorio que la app crea al instalarse.</li>
<li>Si usas alertas: las alertas, tu idioma, tu zona horaria y el token de notificaciones del dispositivo. Las notificaciones pasan por el servicio de Apple o de Google.</li>
<li>Si te suscribes: el plan, su vencimiento y el número de transacción de la tienda. Nunca vemos tus datos de pago.</li>
<li>Si permites los datos de uso: qué funciones se usaron y cuándo. Nunca incluyen importes.</li>
</ul>
<p>Tu dirección de red se usa brevemente para limitar abusos. No mostramos anuncios ni vendemos datos.</p>
<h2>Tus opciones</h2>
<p>Puedes desactivar los datos de uso en Ajustes cuando quieras. «Borrar mis datos del servidor», también en Ajustes, elimina al instante todo lo vinculado a tu instalación.</p>
